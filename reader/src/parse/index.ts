import { setImmediate as letOthersRun } from 'node:timers/promises';

import { LIMITS, type ReceiptKind } from '@capazo/core/entities';
import { NOT_A_RECEIPT, type ExtractedLine, type Extraction } from '@capazo/core/extraction';
import { toQuantity } from '@capazo/core/money';

import { categorise, respell } from '../categories';
import { tooManyLines } from '../errors';
import { interpretJoined } from '../join';
import { doubtfulCells, isDated, isSound, rereadRows } from '../reconcile/reread';
import type { Row, Sheet } from '../rows/types';
import { wallClockOf } from './dates';
import { NAME_REACH } from './items';
import { kindOf } from './kind';
import type { Draft } from './lines';
import { interpret, type Receipt } from './receipt';
import { isPlainly } from './roles';
import { storeNameOf } from './store';
import { isReceipt } from './verdict';

/** A line takes a few rows at most, so that more rows than this are refused unread. */
const MOST_ROWS = 3.2 * LIMITS.linesPerReceipt;

function lineOf(
  draft: Draft,
  { country: { language }, entries }: Receipt,
  kind: ReceiptKind,
): ExtractedLine {
  const { item, name, quantity, unit, unitPrice, amount, discount, reduced, uncertain } = draft;
  const { index } = item.entry;
  const cells = entries
    .slice(Math.max(0, index - NAME_REACH), index + NAME_REACH + 1)
    .toSorted((a, b) => Math.abs(a.index - index) - Math.abs(b.index - index))
    .flatMap(({ row }) => row.cells);
  const recognised = cells.some((cell) => cell.glyphs);
  const rawName = (recognised ? respell(name, language, cells) : name).slice(0, LIMITS.nameLength);
  const isProduct = amount !== 0 || discount === 0;
  return {
    rawName,
    quantity: toQuantity(quantity),
    unit,
    unitPrice,
    discount,
    lineTotal: amount - discount,
    reduced,
    uncertain,
    categoryKey: isProduct
      ? categorise(rawName, { kind, language, abroad: !language, heading: item.department })
      : 'other',
  };
}

function extractionOf(receipt: Receipt): Extraction {
  if (!isReceipt(receipt)) return NOT_A_RECEIPT;
  const { chain, country, entries, ledger, lines, page, stamp } = receipt;
  if (lines.length > LIMITS.linesPerReceipt) throw tooManyLines();
  const kind = kindOf(receipt);
  return {
    isReceipt: true,
    storeName: chain?.name ?? storeNameOf(entries.slice(0, page.headRows.length)),
    chainKey: chain?.key ?? null,
    purchasedAt: stamp ? wallClockOf(stamp) : null,
    currency: country.currency,
    total: ledger.total?.value ?? null,
    kind,
    lines: lines.map((line) => lineOf(line, receipt, kind)),
  };
}

/** Reads one receipt from the print of its files, looking again at what does not add up. */
export async function extract(sheets: Sheet[]): Promise<Extraction> {
  if (sheets.reduce((sum, { rows }) => sum + rows.length, 0) > MOST_ROWS) throw tooManyLines();
  const first = interpretJoined(sheets.map(({ rows }) => rows));
  const worthAnotherLook = sheets.some((sheet) => sheet.reread) && isReceipt(first);
  const cells = worthAnotherLook ? doubtfulCells(first) : undefined;
  // Parsing shares a thread with the server's requests, which should wait for one step at most.
  await letOthersRun();
  if (!cells?.size) return extractionOf(first);
  return extractionOf(
    interpretJoined(await Promise.all(sheets.map((sheet) => rereadRows(sheet, cells)))),
  );
}

/** Whether these top rows say all that matters, so that the rest need not be read. */
export function isSettled(rows: Row[]): boolean {
  const receipt = interpret(rows);
  const { chain, entries, ledger, stamp } = receipt;
  const totalRow = ledger.total?.item.entry.index ?? Infinity;
  const paid = entries.some((entry) => entry.index > totalRow && isPlainly(entry, 'tender'));
  // A date under the total may be the card terminal's, with the till's still to come.
  const datedByTill = isDated(receipt) && (stamp?.entry.index ?? Infinity) < totalRow;
  return chain !== undefined && isSound(receipt) && paid && datedByTill;
}
