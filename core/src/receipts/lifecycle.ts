import type { Catalogue, Line, Receipt, ReceiptKind } from '../entities';
import type { Extraction } from '../extraction';
import type { Minor } from '../money';
import { correctionId } from '../products';
import { stampAfter } from '../sync';
import type { Day, Instant, WallClock } from '../time';
import { Filer, type CatalogueChanges, type UnfiledLine } from './filer';

export interface FiledReceipt extends CatalogueChanges {
  receipt: Receipt;
}

/** A receipt with nothing read or typed yet. */
export function blankReceipt(id: string, currency: string, now: Instant): Receipt {
  return {
    id,
    userId: '',
    storeId: null,
    purchasedAt: null,
    total: null,
    currency,
    kind: 'grocery',
    state: 'queued',
    imageKey: null,
    imageHash: null,
    duplicateOfId: null,
    rejectReason: null,
    confirmedOn: null,
    createdAt: now,
    updatedAt: now,
    deleted: false,
    lines: [],
  };
}

/** Fills a receipt with what was read, applying what the user taught on earlier ones. */
export function applyExtraction(
  scan: Receipt,
  extraction: Extraction,
  catalogue: Catalogue,
): FiledReceipt {
  const filer = new Filer(catalogue);
  if (!extraction.isReceipt) {
    return {
      receipt: { ...scan, state: 'rejected', rejectReason: 'not_a_receipt' },
      ...filer.changes(),
    };
  }

  const lines = extraction.lines.map(({ categoryKey, ...read }, index): Line => {
    const name = catalogue.correction(correctionId(read.rawName))?.name ?? null;
    const line = filer.fileLine({ ...read, id: String(index + 1), name, categoryId: categoryKey });
    return { ...line, categoryId: filer.productOf(line)?.defaultCategoryId ?? categoryKey };
  });
  const receipt: Receipt = {
    ...scan,
    state: 'review',
    rejectReason: null,
    storeId: filer.fileStore(extraction.storeName, extraction.chainKey),
    purchasedAt: extraction.purchasedAt,
    total: extraction.total,
    currency: extraction.currency ?? scan.currency,
    kind: extraction.kind ?? scan.kind,
    lines,
  };
  return { receipt, ...filer.changes() };
}

/** What the user saves from Review. A line's id is unique within its receipt. */
export interface ReviewedReceipt {
  storeName: string | null;
  purchasedAt: WallClock;
  total: Minor;
  currency: string;
  kind: ReceiptKind;
  lines: UnfiledLine[];
}

/** Confirms a receipt as reviewed, and remembers the names and categories that the user changed. */
export function confirmReceipt(
  before: Receipt,
  { storeName, lines: reviewed, ...header }: ReviewedReceipt,
  catalogue: Catalogue,
  { now, today }: { now: Instant; today: Day },
): FiledReceipt {
  const filer = new Filer(catalogue);
  const stamp = (previous: Instant) => stampAfter(previous, now);
  const earlierLines = new Map(before.lines.map((line) => [line.id, line]));

  const lines = reviewed.map((edited): Line => {
    const earlier = earlierLines.get(edited.id);
    const sameName = earlier?.rawName === edited.rawName && earlier.name === edited.name;
    // A line keeps its product unless renamed, so a better vocabulary never splits a history.
    const line = sameName ? { ...earlier, ...edited } : filer.fileLine(edited);
    if (earlier && earlier.name !== line.name && line.rawName.trim()) {
      filer.teachName(line.rawName, line.name, stamp);
    }
    if (earlier ? earlier.categoryId !== line.categoryId : line.categoryId !== 'other') {
      filer.teachCategory(line, line.categoryId, stamp);
    }
    return { ...line, uncertain: false };
  });

  const sameStore = before.storeId && catalogue.store(before.storeId)?.name === storeName;
  const receipt: Receipt = {
    ...before,
    ...header,
    lines,
    storeId: sameStore ? before.storeId : filer.fileStore(storeName, null),
    state: 'confirmed',
    rejectReason: null,
    confirmedOn: before.confirmedOn ?? today,
    updatedAt: stamp(before.updatedAt),
  };
  return { receipt, ...filer.changes() };
}
