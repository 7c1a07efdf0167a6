export * from './inbox';
export * from './kinds';
export * from './plan';
export type { Tip } from './tips';
