export * from './badges';
export * from './measures';
export * from './rank';
export * from './standing';
export * from './streak';
