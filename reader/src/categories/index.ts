export { categorise, namesGrocery } from './categorise';
export type { Language } from './glossary';
export { respell } from './respell';
