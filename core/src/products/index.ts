export * from './edits';
export * from './identify';
export * from './suggest';
