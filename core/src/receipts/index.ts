export * from './duplicates';
export type { CatalogueChanges, UnfiledLine } from './filer';
export * from './lifecycle';
export * from './lines';
