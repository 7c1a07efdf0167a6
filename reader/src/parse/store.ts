import { LIMITS } from '@capazo/core/entities';

import type { Entry } from './entries';
import { best } from './lists';
import { isLegible } from './names';
import { mentions, phrases, wordsOf } from './phrases';

const NOT_A_NAME =
  phrases(`receipt, invoice, copy, copia, factura, ticket, tiquet, documento, vendita,
  thank you, gracias, order, table, mesa, tel, cif, nif, date, fecha, eur, gbp, www, http, jpg, pdf`);
const GREETING = /^\W*(?:welcome to|bienvenid[oa]s? a)\s*/i;
const LETTER_SPACE = /(?<=(?:^| )\p{Lu}) (?=\p{Lu}(?: |$))/gu;
const STREET = /^(c\/|calle |av(da)?\b|avenida |ctra\b|carrer |\d+\w? .*\b(street|road|lane)\b)/i;
const ROWS_SEARCHED = 6;
/** A logo is at least this much taller than ordinary print. */
const LARGE_PRINT = 1.4;

const couldBeName = ({ role, print }: Entry) =>
  (!role || role === 'department') &&
  !STREET.test(print.text) &&
  isLegible(print) &&
  /(?:\p{L}\s?){3}/u.test(print.text.replace(GREETING, '')) &&
  !/\d{3}|\d:\d/.test(print.text) &&
  !mentions(wordsOf(print.text), NOT_A_NAME);

/** The name of a shop that is no known chain: its logo, or else the first words of the head. */
export function storeNameOf(head: readonly Entry[]): string | null {
  const listStart = head.findIndex(({ role }) => role === 'columns');
  const rows = head
    .slice(0, listStart < 0 ? undefined : listStart)
    .filter(couldBeName)
    .slice(0, ROWS_SEARCHED);
  const tallest = best(rows, ({ row }) => row.height);
  const logo = rows.filter(
    ({ row, index }) => row.height >= LARGE_PRINT && Math.abs(index - (tallest?.index ?? 0)) <= 1,
  );
  const name = (logo.length > 0 ? logo : rows.slice(0, 1))
    .map(({ print }) => print.text)
    .join(' ')
    .replace(GREETING, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '')
    .replace(/\s+/g, ' ')
    .replace(LETTER_SPACE, '');
  return name.slice(0, LIMITS.nameLength) || null;
}
