export * from './identify';
