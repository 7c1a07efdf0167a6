export type { Basis } from './basis';
export * from './pricePoints';
export type { StorePrice } from './prices';
export * from './ranking';
export * from './regulars';
export type { Sighting } from './sightings';
export * from './totals';
