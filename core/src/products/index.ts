export * from './edits';
export * from './identify';
export * from './suggest';
export { addTo, listOf } from './lexicon/dictionary';
export { isLexiconWord, isTillAbbreviation } from './lexicon';
export * from './shortening';
