import { z } from 'zod';

/** Tables of rows by id. Rows are immutable, so a changed row is a new object. */
export type Snapshot = Record<string, Readonly<Record<string, unknown>>>;

export interface Codec<Row = unknown> {
  encode(row: Row): unknown;
  /** Throws on anything that is not such a row. */
  decode(stored: unknown): Row;
  /** Rows share a page only with others of their group. */
  groupOf?(row: Row): string;
}

export interface Layout {
  codecs: Record<string, Codec>;
  /** The tables that a start need not wait for, most useful first. Later groups come first. */
  readLast: string[];
  /** The first turns a stored row of format 1 into format 2, and so on. */
  migrations: ((table: string, stored: unknown) => unknown)[];
}

/** Some rows of one table, stored as one value. Its name is `table/group/number`. */
export interface Page {
  name: string;
  revision: number;
  /** Characters of stored text. */
  size: number;
  rows: ReadonlyMap<string, unknown>;
}

/** Cheap to rewrite, and far under the 2 MB that Android can read in one row. */
const PAGE_CHARACTERS = 100_000;

export const formatOf = (layout: Layout): number => layout.migrations.length + 1;

export const tableOf = (pageName: string): string => pageName.slice(0, pageName.indexOf('/'));

function codecOf(layout: Layout, table: string): Codec {
  const codec = layout.codecs[table];
  if (!codec) throw new Error(`No table is called ${table}`);
  return codec;
}

const pageSchema = z.object({
  format: z.int().positive(),
  rows: z.array(z.tuple([z.string(), z.unknown()])),
});

export function encodePage(layout: Layout, name: string, rows: Page['rows']): string {
  const codec = codecOf(layout, tableOf(name));
  const stored = Array.from(rows, ([id, row]) => [id, codec.encode(row)]);
  return JSON.stringify({ format: formatOf(layout), rows: stored });
}

/** Each page names its own format and is migrated as it is read, so no upgrade is left half done. */
export function decodePage(layout: Layout, name: string, text: string): Map<string, unknown> {
  const table = tableOf(name);
  const codec = codecOf(layout, table);
  const { format, rows } = pageSchema.parse(JSON.parse(text));
  const due = layout.migrations.slice(format - 1);
  const migrated = (stored: unknown) => due.reduce((row, migrate) => migrate(table, row), stored);
  return new Map(rows.map(([id, stored]) => [id, codec.decode(migrated(stored))]));
}

/**
 * The pages of one table that must change for it to hold `wanted`, with their new rows.
 * A page left with no rows is to be removed.
 */
export function repaginate(
  layout: Layout,
  table: string,
  pages: Page[],
  wanted: Snapshot[string],
): Map<string, Map<string, unknown>> {
  const codec = codecOf(layout, table);
  const sizeOf = (id: string, row: unknown) => JSON.stringify([id, codec.encode(row)]).length;
  const sizes = new Map(pages.map((page) => [page.name, page.size]));
  const changed = new Map<string, Map<string, unknown>>();

  function resize(name: string, by: number): Map<string, unknown> {
    const rows = changed.get(name) ?? new Map(pages.find((page) => page.name === name)?.rows);
    changed.set(name, rows);
    sizes.set(name, (sizes.get(name) ?? 0) + by);
    return rows;
  }

  /** A page that is being rewritten anyway if one has room, else the first with room. */
  function pageFor(row: unknown, size: number): string {
    const prefix = `${table}/${codec.groupOf?.(row) ?? 'all'}/`;
    const fits = (name: string) => (sizes.get(name) ?? -Infinity) + size <= PAGE_CHARACTERS;
    for (const name of changed.keys()) if (name.startsWith(prefix) && fits(name)) return name;
    let number = 0;
    while (!fits(prefix + number)) number++;
    return prefix + number;
  }

  const inPlace = new Set<string>();
  for (const page of pages) {
    page.rows.forEach((row, id) => {
      if (wanted[id] === row) inPlace.add(id);
      else resize(page.name, -sizeOf(id, row)).delete(id);
    });
  }
  for (const id of Object.keys(wanted)) {
    if (inPlace.has(id)) continue;
    const size = sizeOf(id, wanted[id]);
    resize(pageFor(wanted[id], size), size).set(id, wanted[id]);
  }
  return changed;
}
