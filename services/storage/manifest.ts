import { z } from 'zod';

import { AppError } from '../errors';
import { formatOf, tableOf, type Layout } from './pages';

export const MANIFEST_KEY = 'capazo/manifest';
const PAGE_KEY = /^capazo\/(.+)@(\d+)$/;

/** How much of the big tables a start reads before the first screen: some 300 receipts. */
const START_CHARACTERS = 1_000_000;

const versionSchema = z.object({ format: z.int() });

/** Names the pages that make up the store. Writing it is what commits them. */
const manifestSchema = versionSchema.extend({
  revision: z.int(),
  pages: z.array(z.object({ name: z.string(), revision: z.int(), size: z.int() })),
  /** The keys of pages that could not be understood. They are kept, never overwritten. */
  damaged: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type PageEntry = Manifest['pages'][number];

export const keyOf = (page: PageEntry): string => `capazo/${page.name}@${page.revision}`;

export const isPageKey = (key: string): boolean => PAGE_KEY.test(key);

export const emptyManifest = (layout: Layout, revision = 0): Manifest => ({
  format: formatOf(layout),
  revision,
  pages: [],
  damaged: [],
});

/** Gives null for text that is no manifest, and refuses one that a newer release wrote. */
export function parseManifest(layout: Layout, text: string): Manifest | null {
  let stored: unknown;
  try {
    stored = JSON.parse(text);
  } catch {
    return null;
  }
  const format = versionSchema.safeParse(stored).data?.format ?? 0;
  if (format > formatOf(layout)) throw new AppError('newer_release');
  return manifestSchema.safeParse(stored).data ?? null;
}

/** Stands in for a missing or damaged manifest: the latest revision of every page that is on disk. */
export function rebuildManifest(
  layout: Layout,
  keys: readonly string[],
  lastRevision: number,
): Manifest {
  const latest = new Map<string, number>();
  for (const key of keys) {
    const [, name, revision] = PAGE_KEY.exec(key) ?? [];
    if (name) latest.set(name, Math.max(latest.get(name) ?? 0, Number(revision)));
  }
  return {
    ...emptyManifest(layout, Math.max(lastRevision, ...latest.values())),
    pages: Array.from(latest, ([name, revision]) => ({ name, revision, size: 0 })),
  };
}

/** The pages that the first screen waits for. In a small store that is all of them. */
export function pagesToStartWith({ readLast }: Layout, pages: PageEntry[]): PageEntry[] {
  const rank = (page: PageEntry) => readLast.indexOf(tableOf(page.name));
  let read = 0;
  return [...pages]
    .sort((a, b) => rank(a) - rank(b) || (a.name < b.name ? 1 : -1))
    .filter((page) => rank(page) < 0 || (read += page.size) <= START_CHARACTERS);
}
