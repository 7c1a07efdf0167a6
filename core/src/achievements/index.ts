export * from './badges';
export * from './rank';
export * from './standing';
export * from './streak';
