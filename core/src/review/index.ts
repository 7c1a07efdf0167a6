export * from './draft';
export * from './lineForm';
export * from './stores';
