export * from './edits';
export * from './identify';
export * from './suggest';
export { addTo, listOf } from './lexicon/dictionary';
export { expansionOf, isLexiconWord } from './lexicon';
export * from './shortening';
