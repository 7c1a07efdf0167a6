import { GROCERS, OTHER_TRADES, PLACE } from '../kind';
import { mentions, phrases } from '../phrases';
import type { Receipt } from '../receipt';
import { is, isPlainly } from '../roles';
import { said, weigh } from './signs';

/** What tills and card terminals print around the products. */
export const TILL_WORDS = phrases(`vat no, vat number, vat reg, receipt, tax invoice, cashier, till,
  operator, served by, for shopping, subtotal, auth code, merchant, aid, contactless, cardholder,
  factura, simplificada, cif, nif, caja, atendió, atendido, por su compra, documento commerciale,
  kassenbon, mwst, carte bancaire, ticket client, siret, gstin, abn`);

const COURTESIES = phrases(`thank you, thanks for, gracias, gràcies, merci, danke, vielen dank,
  grazie, obrigado, bedankt`);
/** A telephone or tax number, a product's code, or a British postcode. */
const REFERENCE = /(?<![\d.,])(?:\d{8}|(?:\d[ /-]?){9})|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/;

export const isPaid = ({ entries }: Receipt): boolean =>
  entries.some((entry) => entry.amount && isPlainly(entry, 'tender', 'change'));

/** How many things the paper has that anyone who only adds up prices would leave out. */
export function tillMarksOn(receipt: Receipt): number {
  const { page, entries, lines, stamp } = receipt;
  const priced = entries.filter(({ amount }) => amount);
  return weigh([
    [isPaid(receipt), 2],
    [true, said(page.words, TILL_WORDS)],
    [stamp, stamp?.time ? 1 : 0.5],
    [priced.some((entry) => isPlainly(entry, 'due', 'subtotal', 'savings', 'charge')), 1],
    [entries.some((entry) => is(entry, 'taxTable') || (entry.amount && is(entry, 'tax'))), 1],
    [lines.some(({ discount }) => discount), 1],
    [mentions(page.words, COURTESIES), 1],
    [REFERENCE.test(page.text), 1],
    [stamp && mentions(page.head, [...GROCERS, ...OTHER_TRADES]), 1],
    [PLACE.test(page.text), 1],
  ]);
}
