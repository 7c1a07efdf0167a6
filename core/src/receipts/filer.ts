import type { CategoryKey } from '../categories';
import {
  UNEDITED,
  type Catalogue,
  type Correction,
  type Line,
  type Product,
  type Store,
} from '../entities';
import { canonicalProductId, correctionId, identifyProduct, newProduct } from '../products';
import { newStore } from '../stores';
import { isBasketDiscount, lineName } from './lines';

/** The records that filing one receipt made or changed. */
export interface CatalogueChanges {
  stores: Store[];
  products: Product[];
  corrections: Correction[];
}

export type UnfiledLine = Omit<Line, 'productId' | 'size'>;

/** Files one receipt's store and lines in a catalogue, and collects what that changes. */
export class Filer {
  private readonly stores = new Map<string, Store>();
  private readonly products = new Map<string, Product>();
  private readonly corrections = new Map<string, Correction>();

  constructor(private readonly catalogue: Catalogue) {}

  product(id: string): Product | undefined {
    return this.products.get(id) ?? this.catalogue.product(id);
  }

  /** The product that a line counts towards, after the user's merges. */
  productOf(line: Line): Product | undefined {
    return line.productId ? this.product(canonicalProductId(line.productId, this)) : undefined;
  }

  fileStore(name: string | null, chainKey: string | null): string | null {
    if (!name?.trim()) return null;
    const store = newStore(name, chainKey);
    if (!this.catalogue.store(store.id)) this.stores.set(store.id, store);
    return store.id;
  }

  fileLine(line: UnfiledLine): Line {
    if (isBasketDiscount(line) || !lineName(line).trim()) {
      return { ...line, productId: null, size: null };
    }
    const identity = identifyProduct(lineName(line));
    const size = identity.size ?? (line.name === null ? null : identifyProduct(line.rawName).size);
    const taught = this.catalogue.correction(correctionId(line.rawName));
    if (taught?.productId && taught.name === line.name && this.product(taught.productId)) {
      return { ...line, productId: taught.productId, size };
    }
    const product = newProduct(identity, line.categoryId);
    if (!this.product(product.id)) this.products.set(product.id, product);
    return { ...line, productId: product.id, size };
  }

  teachName(tillName: string, name: string | null, stamp: (previous: string) => string): void {
    const id = correctionId(tillName);
    const updatedAt = stamp(this.catalogue.correction(id)?.updatedAt ?? UNEDITED);
    this.corrections.set(id, { id, userId: '', updatedAt, tillName, name, productId: null });
  }

  teachCategory(line: Line, categoryId: CategoryKey, stamp: (previous: string) => string): void {
    const product = this.productOf(line);
    if (!product || product.defaultCategoryId === categoryId) return;
    const updatedAt = stamp(product.updatedAt);
    this.products.set(product.id, { ...product, defaultCategoryId: categoryId, updatedAt });
  }

  changes(): CatalogueChanges {
    return {
      stores: [...this.stores.values()],
      products: [...this.products.values()],
      corrections: [...this.corrections.values()],
    };
  }
}
