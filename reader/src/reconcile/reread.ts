import { DATE_LIKE } from '../parse/dates';
import type { Entry } from '../parse/entries';
import { SURE, type RereadRow } from '../parse/print';
import type { Receipt } from '../parse/receipt';
import type { Cell, Row, Sheet } from '../rows/types';

/** A second look costs as much as the first, so only the least certain rows get one. */
const MOST_ROWS = 24;
/** Below this cost, the readings that made the receipt add up need no second opinion. */
const EASY_REPAIR = 2;
const TIME_LIKE = /\d:\d\d/;

export const isSound = ({ ledger }: Receipt): boolean =>
  ledger.balanced && ledger.cost < EASY_REPAIR;

export const isDated = ({ stamp }: Receipt): boolean =>
  stamp?.time !== undefined && stamp.confidence >= SURE;

function doubtfulAmounts({ entries, ledger }: Receipt): Entry[] {
  const first = ledger.postings[0]?.item.entry.index ?? 0;
  const last = Math.max(
    ...[ledger.total, ledger.postings.at(-1)].map((one) => one?.item.entry.index ?? 0),
  );
  const confidence = (entry: Entry) => entry.amount?.confidence ?? 0;
  return entries
    .slice(Math.max(0, first - 1), last + 2)
    .filter((entry) => entry.amount ?? entry.print.text.includes('\t'))
    .filter((entry) => ledger.total ?? confidence(entry) < SURE)
    .sort((a, b) => confidence(a) - confidence(b))
    .slice(0, MOST_ROWS);
}

/** The cells on which a failed check, or the date, hangs. */
export function doubtfulCells(receipt: Receipt): Set<Cell> {
  const amounts = (isSound(receipt) ? [] : doubtfulAmounts(receipt)).flatMap(({ row }) =>
    row.cells.filter((cell) => /\d[.,]\d/.test(cell.text) || cell === row.cells.at(-1)),
  );
  const dates = (isDated(receipt) ? [] : receipt.entries)
    .flatMap(({ row }) =>
      row.cells.filter((cell) => DATE_LIKE.test(cell.text) || TIME_LIKE.test(cell.text)),
    )
    .slice(0, MOST_ROWS);
  return new Set([...amounts, ...dates].filter((cell) => cell.glyphs));
}

/** A sheet's rows, with what second looks made of those that hold one of the cells. */
export async function rereadRows(sheet: Sheet, wanted: Set<Cell>): Promise<RereadRow[]> {
  const cells = sheet.rows.flatMap((row) => row.cells).filter((cell) => wanted.has(cell));
  if (!sheet.reread || cells.length === 0) return sheet.rows;
  const results = await sheet.reread(cells);
  const looks = new Map(cells.map((cell, at) => [cell, results[at] ?? []]));
  return sheet.rows.map((row) => {
    const length = Math.max(0, ...row.cells.map((cell) => looks.get(cell)?.length ?? 0));
    const other = (_: unknown, look: number): Row => ({
      ...row,
      cells: row.cells.map((cell) => looks.get(cell)?.[look] ?? cell),
    });
    return length > 0 ? { ...row, others: Array.from({ length }, other) } : row;
  });
}
