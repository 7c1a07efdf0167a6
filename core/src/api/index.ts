export * from './auth';
export * from './errors';
export * from './scans';
export * from './sync';
