import { ERROR_STATUS } from '@capazo/core/api';
import { expect, test } from 'vitest';

import { en } from '@/locales/en';
import { es } from '@/locales/es';

/** Each text's key, with the placeholders that it fills. */
const outline = (texts, key = '') =>
  typeof texts === 'string'
    ? [[key, ...new Set(texts.match(/{{(?!count)\w+/g)?.sort())].join(' ')]
    : Object.entries(texts).flatMap(([name, inner]) => outline(inner, `${key}.${name}`));

test('English and Spanish have the same keys and placeholders', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
});

test('every error of the API has its own words', () => {
  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(Object.keys(ERROR_STATUS)));
});
