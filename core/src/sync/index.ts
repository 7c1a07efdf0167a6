export * from './collections';
export * from './stamps';
