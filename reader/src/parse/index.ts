import { LIMITS } from '@capazo/core/entities';
import { NOT_A_RECEIPT, type ExtractedLine, type Extraction } from '@capazo/core/extraction';
import { minorToMills, toMinor } from '@capazo/core/money';

import { categorise } from '../categories';
import { InputError } from '../errors';
import type { Row, Sheet } from '../rows/types';

const CHAINS = [
  ['tesco', 'Tesco', /tesco/i],
  ['sainsburys', "Sainsbury's", /sainsbury/i],
  ['mercadona', 'Mercadona', /mercadona/i],
  ['lidl', 'Lidl', /lidl/i],
] as const;
const PRICED = /^(.*?)\s+(-?)\D?(\d{1,5})([.,])(\d\d)(?:\s*[A-Z])?$/;
const TOTAL = /^(\d+\s*)?(t[o0]tal|balance\s*due)/i;
const DATE = /([0-2]\d|3[01])[/.-](0\d|1[0-2])[/.-](?:20)?(\d\d)\s*((?:[01]\d|2[0-3]):[0-5]\d)/;

function parse(rows: Row[]): Extraction {
  const texts = rows.map((row) => row.cells.map((cell) => cell.text).join(' '));
  const lines: ExtractedLine[] = [];
  let total = null;
  let currency = 'GBP';
  for (const text of texts) {
    const [, name, minus, whole, point, fraction] = PRICED.exec(text) ?? [];
    if (name === undefined) continue;
    const amount = toMinor(Number(`${whole}.${fraction}`));
    if (point === ',') currency = 'EUR';
    if (TOTAL.test(name)) {
      total = amount;
      break;
    }
    const last = lines.at(-1);
    if (minus && last) {
      last.discount += amount;
      last.lineTotal -= amount;
      continue;
    }
    const rawName = name.replace(/^1\s+/, '').slice(0, LIMITS.nameLength);
    lines.push({
      rawName,
      quantity: 1,
      unit: 'each',
      unitPrice: minorToMills(amount),
      discount: 0,
      lineTotal: amount,
      reduced: false,
      uncertain: false,
      categoryKey: categorise(rawName, { kind: 'grocery' }),
    });
  }
  if (total === null) return NOT_A_RECEIPT;
  if (lines.length > LIMITS.linesPerReceipt)
    throw new InputError(
      'too_many_lines',
      `A receipt may have at most ${LIMITS.linesPerReceipt} lines.`,
    );
  const all = texts.join('\n');
  const chain = CHAINS.find(([, , mark]) => mark.test(all));
  const date = DATE.exec(all);
  return {
    isReceipt: true,
    storeName: chain?.[1] ?? texts[0]?.slice(0, LIMITS.nameLength) ?? null,
    chainKey: chain?.[0] ?? null,
    purchasedAt: date && `20${date[3]}-${date[2]}-${date[1]}T${date[4]}`,
    currency,
    total,
    kind: chain ? 'grocery' : 'other',
    lines,
  };
}

export const extract = (sheets: Sheet[]): Promise<Extraction> =>
  Promise.resolve(sheets.flatMap((sheet) => sheet.rows)).then(parse);

export function isSettled(rows: Row[]): boolean {
  const { chainKey, purchasedAt, total, lines } = parse(rows);
  return !!chainKey && !!purchasedAt && total === lines.reduce((sum, l) => sum + l.lineTotal, 0);
}
