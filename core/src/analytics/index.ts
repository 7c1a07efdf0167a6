export * from './browsing';
export * from './periods';
export * from './split';
export * from './summary';
export * from './tally';
export * from './timeline';
export * from './window';
