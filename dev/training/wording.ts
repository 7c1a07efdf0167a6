/** Invents the kinds of text that receipts hold. */
import { ENGLISH_FRESH } from '../../reader/src/categories/vocabulary/english-fresh';
import { ENGLISH_PANTRY } from '../../reader/src/categories/vocabulary/english-pantry';
import { SPANISH_PANTRY } from '../../reader/src/categories/vocabulary/spanish-pantry';
import { ALPHABET } from '../../reader/src/text/models/alphabet';
import { between, happens, oneOf, whole } from './chance';

const PRODUCT_WORDS =
  JSON.stringify([ENGLISH_FRESH, ENGLISH_PANTRY, SPANISH_PANTRY]).match(/[a-z]+/g) ?? [];
const TILL_WORDS = `total subtotal balance due to pay cash card change savings price each items vat
  qty thank you for with www co uk of and the was now offer visa importe tarjeta efectivo cambio iva
  base cuota factura de la el y con sin a pagar precio unidad dto eur gbp kg quantitat`.split(
  /\s+/,
);
const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
/** The letters that narrow print confuses come up more often. */
const INITIALS = 'abcdefghijklmnopqrstuvwxyzmmwwwhnuvvqqdoilt';
const ACCENTED: Record<string, string> = {
  a: 'áà',
  e: 'éè',
  i: 'í',
  o: 'óóò',
  u: 'úü',
  n: 'ñ',
  c: 'ç',
};

const several = (count: number, make: () => string, between = '') =>
  Array.from({ length: count }, make).join(between);
const digits = (count: number) => several(count, () => oneOf('001234567890'));
const padded = (least: number, most: number) => String(whole(least, most)).padStart(2, '0');
const maybe = (chance: number, text: string) => (happens(chance) ? text : '');

function figure(point: string): string {
  const units = Math.floor(10 ** between(-0.4, happens(0.15) ? 2.5 : 1.2));
  return `${units === 0 && happens(0.12) ? '' : units}${point}${happens(0.12) ? '00' : digits(2)}`;
}

function amount(): string {
  const bare = happens(0.55)
    ? maybe(0.6, happens(0.95) ? '£' : oneOf('$€')) + figure('.')
    : figure(',') + maybe(0.25, oneOf(['€', ' €']));
  return happens(0.03) ? `${bare}-` : maybe(0.15, '-') + bare;
}

const taxed = () => amount() + maybe(0.25, maybe(0.7, ' ') + oneOf('AABBCDDFV*'));

const size = () =>
  oneOf([`${whole(1, 24)}`, `${whole(2, 99) * 10}`, `${whole(10, 999)}`, figure(oneOf('.,'))]) +
  maybe(0.25, ' ') +
  oneOf(['g', 'g', 'gr', 'kg', 'ml', 'l', 'cl', 'pk', 'u', '%', 's', `x${whole(2, 330)}`]);

function word(): string {
  if (happens(0.2)) return several(whole(1, 4), () => oneOf(INITIALS));
  const plain = oneOf(happens(0.2) ? TILL_WORDS : PRODUCT_WORDS);
  if (happens(0.08)) return plain.replace(/\B[aeiou]/g, '');
  if (happens(0.15)) return plain.slice(0, whole(3, 6));
  return plain.replace(/[aeiounc]/g, (char) =>
    happens(0.025) ? oneOf(ACCENTED[char] ?? char) : char,
  );
}

function name(): string {
  const joint = () =>
    happens(0.8) ? ' ' : oneOf(['.', '.', '. ', '/', '/', ' & ', '-', ', ', "'s ", ': ']);
  const text = several(whole(0, 2), () => word() + joint()) + word() + maybe(0.25, ` ${size()}`);
  if (happens(0.68)) return text.toUpperCase();
  return happens(0.75) ? text.replace(/(?<=^|[ /-])./g, (char) => char.toUpperCase()) : text;
}

function moment(): string {
  const year = maybe(0.5, '20') + padded(8, 35);
  const date = happens(0.2)
    ? padded(1, 31) + oneOf(MONTHS) + year
    : [padded(1, 31), padded(1, 12), year].join(oneOf('///.-'));
  const time = `${padded(0, 23)}:${padded(0, 59)}${maybe(0.4, `:${padded(0, 59)}`)}`;
  return oneOf([date, time, `${date} ${time}`, `${time} ${date}`]);
}

function measure(): string {
  const weight = `${whole(0, 2)}${oneOf('.,')}${digits(3)}${oneOf([' kg', 'kg', ' Kg'])}`;
  const count = happens(0.5) ? weight : whole(1, 12);
  return oneOf([
    `${count} ${oneOf('@@xxX')} ${amount()}`,
    `${amount()}/kg`,
    `(${amount()})`,
    weight,
    'TOTAL (€)',
  ]);
}

const quotedInitial = () => maybe(0.4, `'${oneOf(INITIALS).toUpperCase()}'${maybe(0.4, ' ')}`);
const code = () => maybe(0.3, '00') + digits(whole(5, 12)) + maybe(0.2, oneOf('KLF'));

const KINDS = [
  name,
  name,
  name,
  () =>
    `${oneOf(['1', '1', '1', '2', `${whole(1, 12)}`, digits(5), '*', `1 ${whole(2, 24)}`])} ${name()}`,
  () =>
    `${oneOf(['1 ', '*', `${whole(2, 9)} `, '', quotedInitial()])}${name()}${maybe(0.4, ` ${oneOf([amount(), code()])}`)}`,
  taxed,
  taxed,
  taxed,
  taxed,
  () => (happens(0.5) ? moment() : measure()),
  () =>
    oneOf([
      digits(whole(2, 10)),
      oneOf('111223456789ABCDV*£€'),
      several(whole(2, 7), () => oneOf(ALPHABET.slice(2))),
    ]),
];

export const inventText = (): string => oneOf(KINDS)();
export const inventProse = (): string => several(3, name, ' ');
