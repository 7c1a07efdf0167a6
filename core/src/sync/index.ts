export * from './collections';
export * from './scans';
export * from './stamps';
