import {
  canonicalProductId,
  identifyProduct,
  markDifferent,
  mergeProducts,
  newProduct,
  renameProduct,
  separateTillName,
  setPackSize,
  setProductCategory,
  suggestMerges,
  undoMerge,
} from '@capazo/core/products';
import { applyExtraction, blankReceipt } from '@capazo/core/receipts';
import { RECORD_SCHEMAS } from '@capazo/core/sync';
import { describe, expect, it } from 'vitest';

const NOW = '2026-03-14T12:00:00.000Z';

/** One user's records, which scans and edits change as they would on a device. */
function shopper() {
  const records = { stores: {}, products: {}, corrections: {}, receipts: {} };
  const library = {
    store: (id) => records.stores[id],
    product: (id) => records.products[id],
    correction: (id) => records.corrections[id],
    get receipts() {
      return Object.values(records.receipts);
    },
    save(changes) {
      for (const [collection, changed] of Object.entries(changes)) {
        for (const record of changed) {
          RECORD_SCHEMAS[collection].encode(record);
          records[collection][record.id] = record;
        }
      }
    },
    /** Scans one line, and gives a way to look up the product that it counts towards. */
    scan(rawName) {
      const priced = { quantity: 1, unit: 'each', unitPrice: 1000, discount: 0, lineTotal: 100 };
      const line = { ...priced, rawName, reduced: false, uncertain: false, categoryKey: 'dairy' };
      const header = { storeName: 'Tesco', chainKey: 'tesco', purchasedAt: null, total: 100 };
      const { receipt, ...catalogue } = applyExtraction(
        blankReceipt(crypto.randomUUID(), 'GBP', NOW),
        { ...header, isReceipt: true, lines: [line] },
        library,
      );
      library.save({ ...catalogue, receipts: [receipt] });
      return () =>
        library.product(
          canonicalProductId(records.receipts[receipt.id].lines[0].productId, library),
        );
    },
    suggestions: () =>
      suggestMerges(Object.values(records.products)).map(
        ({ source, target }) => `${source.displayName} > ${target.displayName}`,
      ),
  };
  return library;
}

describe('edits', () => {
  it('renames a product for later scans too, and ignores a blank name', () => {
    const user = shopper();
    const kefir = user.scan('KEFIR');
    expect(renameProduct(kefir(), '  ', NOW)).toEqual({});
    user.save(renameProduct(kefir(), ' Morning kefir ', NOW));
    expect(user.scan('Tesco Kefir 1L')().displayName).toBe('Morning kefir');
  });

  it('stamps an edit later than the version it changed, even on a slow clock', () => {
    const product = { ...newProduct(identifyProduct('KEFIR'), 'dairy'), updatedAt: NOW };
    const [renamed] = renameProduct(product, 'Kefir', '2020-01-01T00:00:00.000Z').products;
    expect(renamed.updatedAt > NOW).toBe(true);
  });

  it('moves past and later lines to a new category, with those of merged products', () => {
    const user = shopper();
    const [kefir, lassi] = ['KEFIR', 'LASSI', 'BUTTER'].map(user.scan);
    user.save(mergeProducts(lassi(), kefir(), NOW));
    user.save(setProductCategory(kefir(), 'drinks', user, NOW));
    user.scan('LASSI');
    const categories = user.receipts.map(({ lines }) => lines[0].categoryId);
    expect(categories).toEqual(['drinks', 'drinks', 'dairy', 'drinks']);
  });

  it('undoes a merge, also for what was scanned meanwhile', () => {
    const user = shopper();
    const [kefir, lassi] = ['KEFIR', 'LASSI'].map(user.scan);
    const { id } = lassi();
    user.save(mergeProducts(lassi(), kefir(), NOW));
    const later = user.scan('LASSI');
    expect([lassi(), later()]).toEqual([kefir(), kefir()]);
    user.save(undoMerge(user.product(id), NOW));
    expect([lassi().id, later().id]).toEqual([id, id]);
  });

  it('keeps one pack size a store', () => {
    const user = shopper();
    const kefir = user.scan('KEFIR');
    user.save(setPackSize(kefir(), 'store:a', { amount: 1, unit: 'l' }, NOW));
    user.save(setPackSize(kefir(), 'store:b', { amount: 2, unit: 'l' }, NOW));
    user.save(setPackSize(kefir(), 'store:a', { amount: 0.5, unit: 'l' }, NOW));
    user.save(setPackSize(kefir(), 'store:b', null, NOW));
    expect(kefir().sizes).toEqual([{ storeId: 'store:a', amount: 0.5, unit: 'l' }]);
  });

  it('separates one till name, on past receipts and later ones', () => {
    const user = shopper();
    const [plain, finest] = ['JS KEFIR', 'Tesco Finest Kefir'].map(user.scan);
    expect(finest()).toBe(plain());

    user.save(separateTillName(plain(), 'Tesco Finest Kefir', user, NOW));
    expect(finest().id).not.toBe(plain().id);
    expect(finest().displayName).not.toBe(plain().displayName);
    expect(user.scan('TESCO FINEST KEFIR')()).toBe(finest());
    expect(user.scan('Kefir')()).toBe(plain());
    expect(user.suggestions()).toEqual([]);
  });

  it('separates a till name again after the rest was merged into it', () => {
    const user = shopper();
    const [plain, finest] = ['JS KEFIR', 'Tesco Finest Kefir'].map(user.scan);
    user.save(separateTillName(plain(), 'Tesco Finest Kefir', user, NOW));
    user.save(mergeProducts(plain(), finest(), NOW));
    user.save(separateTillName(plain(), 'Tesco Finest Kefir', user, NOW));
    expect(finest().id).not.toBe(plain().id);
  });
});

describe('suggestions', () => {
  const suggestionsFor = (...names) => {
    const user = shopper();
    names.forEach(user.scan);
    return user.suggestions();
  };

  it('offers a longer or misread name to the plainer one', () => {
    expect(suggestionsFor('KEFIR', 'BRAMDALE KEFIR')).toEqual(['Bramdale kefir > Kefir']);
    expect(suggestionsFor('MASCARPONE', 'MASCAPPONE')).toEqual(['Mascappone > Mascarpone']);
  });

  it.each([
    ['SKIMMED MILK', 'SEMI SKIMMED MILK'],
    ['BUTTER', 'PEANUT BUTTER'],
    ['NATA', 'NATA SIN LACTOSA'],
    ['MILD GOUDA', 'MATURE GOUDA'],
  ])('does not offer %s and %s', (a, b) => {
    expect(suggestionsFor(a, b)).toEqual([]);
  });

  it('stops once the pair is merged', () => {
    const user = shopper();
    const [plain, branded] = ['KEFIR', 'BRAMDALE KEFIR'].map(user.scan);
    user.save(mergeProducts(branded(), plain(), NOW));
    expect(user.suggestions()).toEqual([]);
  });

  it('remembers a refusal through a later merge', () => {
    const user = shopper();
    const [plain, branded, lassi] = ['KEFIR', 'BRAMDALE KEFIR', 'LASSI'].map(user.scan);
    user.save(markDifferent(branded(), plain(), NOW));
    expect(user.suggestions()).toEqual([]);
    user.save(mergeProducts(branded(), lassi(), NOW));
    expect(user.suggestions()).toEqual([]);
  });
});
