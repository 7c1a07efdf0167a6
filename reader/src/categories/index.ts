export { categorise } from './categorise';
export type { Language } from './glossary';

export function respell(name: string, _language?: string): string {
  return name;
}
