import { z } from 'zod';

import { currencyField, kindField, lineSchema, type Receipt } from '../entities';
import { formatDecimal, fromMinor, toMinor, type Locale, type Minor } from '../money';
import type { ReviewedReceipt, UnfiledLine } from '../receipts';
import { dayOf, daySchema, hasTime, type Day, type WallClock } from '../time';
import { typedAmount } from './typed';

/** A year before this one is a slip, such as a year typed with two digits. */
const EARLIEST_DAY: Day = '1970-01-01';

/** A receipt as it stands in Review. It is stored as it is, so its amounts are not decimals. */
export const draftSchema = z.object({
  storeName: z.string(),
  day: z.string().nullable(),
  time: z.string().nullable(),
  /** As typed, which may be half a number. */
  total: z.string(),
  currency: currencyField,
  kind: kindField,
  lines: z.array(
    lineSchema
      .omit({ productId: true, size: true })
      .extend({ unitPrice: z.int(), discount: z.int(), lineTotal: z.int() }),
  ),
});
export type Draft = z.infer<typeof draftSchema>;

export const asTyped = (amount: Minor, locale: Locale): string =>
  formatDecimal(fromMinor(amount), locale, 2);

export function draftOf(receipt: Receipt, storeName: string, locale: Locale): Draft {
  const { purchasedAt, total, currency, kind } = receipt;
  return {
    storeName,
    day: purchasedAt && dayOf(purchasedAt),
    time: purchasedAt && hasTime(purchasedAt) ? purchasedAt.slice(-'HH:mm'.length) : null,
    total: total === null ? '' : asTyped(total, locale),
    currency,
    kind,
    lines: receipt.lines.map(({ productId, size, ...line }) => line),
  };
}

export const blankDraft = (currency: string, today: Day): Draft => ({
  storeName: '',
  day: today,
  time: null,
  total: '',
  currency,
  kind: 'grocery',
  lines: [],
});

const checkedDay = z
  .string('date_missing')
  .refine((day) => daySchema.safeParse(day).success && day >= EARLIEST_DAY, 'date_invalid');

export interface DraftCheck {
  /** Null while missing or not understood, as is `total`. */
  purchasedAt: WallClock | null;
  total: Minor | null;
  /** The rules that are broken. */
  problems: { day?: string; total?: string };
  /** What to save. Null while there is a problem. */
  reviewed: ReviewedReceipt | null;
}

/** A receipt needs a date and a total. Lines that disagree with the total do not stop it. */
export function checkDraft({ storeName, day, time, total: typed, ...rest }: Draft): DraftCheck {
  const date = checkedDay.safeParse(day);
  const amount = typedAmount.safeParse(typed);
  const purchasedAt = date.success ? date.data + (time ? `T${time}` : '') : null;
  const total = amount.success ? toMinor(amount.data) : null;
  const isComplete = purchasedAt !== null && total !== null;
  return {
    purchasedAt,
    total,
    problems: { day: date.error?.issues[0]?.message, total: amount.error?.issues[0]?.message },
    reviewed: isComplete
      ? { ...rest, storeName: storeName.trim() || null, purchasedAt, total }
      : null,
  };
}

/** Replaces the line that has the same id. A new one goes in at `place`, or else at the end. */
export function withLine(
  lines: readonly UnfiledLine[],
  line: UnfiledLine,
  place = lines.length,
): UnfiledLine[] {
  return lines.some(({ id }) => id === line.id)
    ? lines.map((other) => (other.id === line.id ? line : other))
    : [...lines.slice(0, place), line, ...lines.slice(place)];
}
