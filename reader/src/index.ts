export { InputError } from './errors';
export { type Format, inspect } from './picture/inspect';
export { createReader, type Reader } from './reader';
