export * from './catalogue';
export * from './fields';
export * from './limits';
export * from './receipt';
export * from './rewards';
export * from './user';
