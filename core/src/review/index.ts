export * from './draft';
export * from './lineForm';
