import { GROCERS } from '../kind';
import { mentions } from '../phrases';
import type { Receipt } from '../receipt';
import { is, isPlainly } from '../roles';
import { isTidy, isTillList, isTyped, SHORTEST_LIST, signsOfBasket, signsOfList } from './list';
import { LIST_WORDS, signsAgainst } from './lookalikes';
import { said, weigh, type Sign } from './signs';
import { isPaid, TILL_WORDS, tillMarksOn } from './till';

const ENOUGH = 4;
const SHORTEST_HEADED_LIST = 2;

/**
 * Weighs what only a receipt has against what only other papers say. A photo can lack its head,
 * its foot or both, so that no one sign is needed.
 */
export function isReceipt(receipt: Receipt): boolean {
  const { page, entries, ledger, lines, chain, stamp } = receipt;
  const paid = isPaid(receipt);
  const listLike = said(page.words, LIST_WORDS) > 1 && !stamp?.time && !chain;
  if (ledger.balanced && paid && !listLike) return true;

  const closed = entries.some((entry) => isPlainly(entry, 'due', 'total'));
  // A card slip alone says what was paid, but not for what.
  if (lines.length === 0 && !closed && !(chain && ledger.total)) return false;
  const columns = entries.some((entry) => is(entry, 'columns'));
  const totalled = ledger.total?.item.role !== undefined;
  const settled = closed || totalled || paid;
  if (!settled && !lines.some(isTidy) && lines.length < SHORTEST_LIST) return false;

  const tillWords = said(page.words, TILL_WORDS);
  const shop = chain !== undefined || mentions(page.head, GROCERS);
  const headed = stamp?.time ?? (columns || (shop && tillWords > 0));
  // A picture that starts among the products may be a strip from the middle of a receipt.
  const isStrip = page.headRows.length <= 1;
  const shortest =
    headed || (isStrip && totalled)
      ? SHORTEST_HEADED_LIST
      : SHORTEST_LIST - Number(isStrip || shop || tillWords > 0);
  const listed = isTillList(lines, shortest);
  // Anyone can add up a list of prices, under headings or the name of a shop.
  const marks = tillMarksOn(receipt);
  const typed = isTyped(lines);
  const byTill = tillWords > 0 || marks + Number(shop && !typed) >= (typed ? 2 : 1);
  const signsOfBill: Sign[] = [
    [ledger.balanced, 2],
    [totalled || closed, 1],
    [totalled, 1],
    [totalled && lines.length > 0, 1],
    [paid && (closed || lines.length > 0), 2],
    [shop, chain ? 1.5 : 1],
    [stamp, stamp?.time ? 2 : 0.5],
    [columns, 1],
    [marks >= 3 && lines.length >= SHORTEST_LIST, 1],
  ];
  const signs: Sign[] = [
    ...(byTill ? signsOfBill : signsOfBasket(lines)),
    ...(listed ? signsOfList(lines) : []),
    [listed && page.headRows.length === 0, 0.5],
    [true, tillWords],
    ...signsAgainst(receipt, settled),
  ];
  return weigh(signs) >= ENOUGH;
}
