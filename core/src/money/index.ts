export * from './amounts';
export * from './format';
export * from './parse';
