// A worker thread inherits no TypeScript loader. The built server starts its own worker.mjs instead.
import { register } from 'tsx/esm/api';

register();

export default (await import('./worker.ts')).default;
