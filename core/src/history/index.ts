export * from './basket';
export * from './filters';
export * from './hits';
export * from './months';
export * from './products';
export * from './search';
