import isEqual from 'fast-deep-equal';

import {
  emptyManifest,
  isPageKey,
  keyOf,
  MANIFEST_KEY,
  pagesToStartWith,
  parseManifest,
  rebuildManifest,
  type Manifest,
  type PageEntry,
} from './manifest';
import {
  decodePage,
  encodePage,
  formatOf,
  repaginate,
  tableOf,
  type Layout,
  type Page,
  type Snapshot,
} from './pages';
import type { Commit, Disk } from './types';

/** Few enough that the screen stays responsive between two reads. */
const PAGES_PER_READ = 8;

/**
 * Keeps tables of rows as small pages. A save writes only the pages that changed, under new keys,
 * and then switches the manifest, so it happens whole or not at all. Calls must not overlap.
 */
export class PagedStore {
  private readonly disk: Disk;
  private readonly layout: Layout;
  private readonly onDamage: (error: Error) => void;
  private manifest: Manifest;
  private manifestText: string | null = null;
  private pages = new Map<string, Page>();
  /** The keys of pages that were found damaged since the start. */
  private readonly damaged = new Set<string>();
  /** Tables known to match their pages, which a save can skip. */
  private saved: Snapshot = {};

  constructor(disk: Disk, layout: Layout, onDamage: (error: Error) => void) {
    this.disk = disk;
    this.layout = layout;
    this.onDamage = onDamage;
    this.manifest = emptyManifest(layout);
  }

  get hasDamage(): boolean {
    return this.damaged.size + this.manifest.damaged.length > 0;
  }

  get isFullyRead(): boolean {
    return this.manifest.pages.every((entry) => this.isRead(entry));
  }

  /** The rows of the pages that have been read. */
  snapshot(): Snapshot {
    const tables: Record<string, Record<string, unknown>> = {};
    for (const page of this.pages.values()) {
      const table = (tables[tableOf(page.name)] ??= {});
      page.rows.forEach((row, id) => (table[id] = row));
    }
    return tables;
  }

  readStart(): Promise<void> {
    return this.read((pages) => pagesToStartWith(this.layout, pages));
  }

  /** Reads what the start left for later, and whatever another tab has written since. */
  readRest(): Promise<void> {
    return this.read((pages) => pages);
  }

  /** Resolves to false, having written nothing, where there is more to read first. */
  async save(tables: Snapshot): Promise<boolean> {
    if (!this.isFullyRead) return false;
    const revision = this.manifest.revision + 1;
    const pages = new Map(this.pages);
    const add: Commit['add'] = [];
    const changes = this.changedPages(tables);
    for (const [name, rows] of changes) {
      pages.delete(name);
      if (rows.size === 0) continue;
      const text = encodePage(this.layout, name, rows);
      const page = { name, revision, size: text.length, rows };
      pages.set(name, page);
      add.push([keyOf(page), text]);
    }
    const damaged = [...new Set([...this.manifest.damaged, ...this.damaged])];
    if (changes.length > 0 && !(await this.commit(pages, add, damaged))) return false;
    this.saved = tables;
    return true;
  }

  /** Removes the pages that a kill or a failed write left behind. */
  async sweep(): Promise<void> {
    const keys = await this.disk.keys();
    if (await this.hasMoved()) return;
    const used = new Set([...this.manifest.pages.map(keyOf), ...this.manifest.damaged]);
    await this.disk.remove(keys.filter((key) => isPageKey(key) && !used.has(key)));
  }

  /** Damaged pages still hold personal data, so they go when their account does. */
  async dropDamaged(): Promise<void> {
    if (this.hasDamage && (await this.commit(this.pages, [], []))) this.damaged.clear();
  }

  /** Removes everything without writing anything, which works on a full disk too. */
  async erase(): Promise<void> {
    await this.disk.remove([...(await this.disk.keys()).filter(isPageKey), MANIFEST_KEY]);
    this.manifest = emptyManifest(this.layout, this.manifest.revision);
    this.manifestText = null;
    this.pages = new Map();
    this.saved = {};
    this.damaged.clear();
  }

  private changedPages(tables: Snapshot) {
    return Object.entries(tables).flatMap(([table, rows]) => {
      if (this.saved[table] === rows) return [];
      const pages = [...this.pages.values()].filter((page) => tableOf(page.name) === table);
      return [...repaginate(this.layout, table, pages, rows)];
    });
  }

  private async commit(pages: Map<string, Page>, add: Commit['add'], damaged: string[]) {
    const manifest: Manifest = {
      format: formatOf(this.layout),
      revision: this.manifest.revision + 1,
      pages: Array.from(pages.values(), ({ rows, ...entry }) => entry),
      damaged,
    };
    const used = new Set([...manifest.pages.map(keyOf), ...damaged]);
    const before = [...this.manifest.pages.map(keyOf), ...this.manifest.damaged];
    const value = JSON.stringify(manifest);
    const root = { key: MANIFEST_KEY, expected: this.manifestText, value };
    const drop = before.filter((key) => !used.has(key));
    if (!(await this.disk.commit({ add, root, drop }))) return false;
    this.manifest = manifest;
    this.manifestText = value;
    this.pages = pages;
    return true;
  }

  private isRead(entry: PageEntry): boolean {
    return (
      this.pages.get(entry.name)?.revision === entry.revision || this.damaged.has(keyOf(entry))
    );
  }

  private async storedManifest(): Promise<string | null> {
    const [text = null] = await this.disk.read([MANIFEST_KEY]);
    return text;
  }

  private async hasMoved(from = this.manifestText): Promise<boolean> {
    return (await this.storedManifest()) !== from;
  }

  private async manifestOf(text: string | null): Promise<Manifest> {
    const stored = text && parseManifest(this.layout, text);
    if (stored) return stored;
    const rebuilt = rebuildManifest(this.layout, await this.disk.keys(), this.manifest.revision);
    if (rebuilt.pages.length > 0) this.onDamage(new Error('The stored manifest is damaged'));
    return rebuilt;
  }

  private async read(choose: (pages: PageEntry[]) => PageEntry[]): Promise<void> {
    const text = await this.storedManifest();
    const manifest = await this.manifestOf(text);
    const current = new Set(manifest.pages.map(keyOf));
    const pages = new Map([...this.pages].filter(([, page]) => current.has(keyOf(page))));
    const unread = choose(manifest.pages).filter((entry) => !this.isRead(entry));
    while (unread.length > 0) {
      const entries = unread.splice(0, PAGES_PER_READ);
      const texts = await this.disk.read(entries.map(keyOf));
      // Another tab may have replaced a page since the manifest was read.
      if (texts.includes(null) && (await this.hasMoved(text))) return this.read(choose);
      entries.forEach((entry, index) => {
        const page = this.decode(entry, texts[index] ?? '');
        if (page) pages.set(page.name, page);
      });
    }
    this.manifest = manifest;
    this.manifestText = text;
    this.pages = pages;
    this.saved = {};
  }

  private decode(entry: PageEntry, text: string): Page | null {
    try {
      const rows = decodePage(this.layout, entry.name, text);
      // The neighbours of a changed row keep their identity, so they do not count as changed.
      this.pages.get(entry.name)?.rows.forEach((known, id) => {
        if (isEqual(known, rows.get(id))) rows.set(id, known);
      });
      return { ...entry, size: text.length, rows };
    } catch {
      // The parser's own message would quote the user's data.
      this.onDamage(new Error(`A stored page of ${tableOf(entry.name)} is damaged`));
      this.damaged.add(keyOf(entry));
      return null;
    }
  }
}
