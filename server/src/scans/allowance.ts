import type { Allowance } from '@capazo/core/api';
import { LIMITS, type Receipt } from '@capazo/core/entities';
import { isEdited } from '@capazo/core/sync';
import { addDays, instantOf, type Day, type Instant } from '@capazo/core/time';
import { tz } from '@date-fns/tz';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Context } from '../context';
import { ApiError } from '../errors';
import type { ScanKey, Usage } from './queries';

export const localDay = (now: Instant, timeZone: string): Day =>
  formatISO(now, { representation: 'date', in: tz(timeZone) });

const endOf = (day: Day, timeZone: string): Instant =>
  instantOf(parseISO(addDays(day, 1), { in: tz(timeZone) }).getTime());

/**
 * The day that a scan would count towards now. Its first scan fixes when it ends, and no date is
 * used twice, so a change of time zone gives no extra scans.
 */
function currentUsage({ usage, now }: Context, userId: string, timeZone: string): Usage {
  const latest = usage.latest.get(userId);
  if (latest && now() < latest.resetAt) return latest;
  const today = localDay(now(), timeZone);
  const date = latest && today <= latest.date ? addDays(latest.date, 1) : today;
  return { userId, date, resetAt: endOf(date, timeZone), count: 0 };
}

export function allowanceOf(context: Context, userId: string, timeZone: string): Allowance {
  const { count, resetAt } = currentUsage(context, userId, timeZone);
  return { scansLeft: LIMITS.scansPerDay - count, resetAt };
}

/** Counts one scan and gives the day that it counts towards. Call it within a transaction. */
export function chargeScan(context: Context, userId: string, timeZone: string): Day {
  const { date, resetAt, count } = currentUsage(context, userId, timeZone);
  if (count >= LIMITS.scansPerDay) {
    const retryAfterSeconds = differenceInSeconds(resetAt, context.now(), {
      roundingMethod: 'ceil',
    });
    const message = `The limit of ${LIMITS.scansPerDay} scans a day has been reached.`;
    throw new ApiError('daily_limit', message, { resetAt, retryAfterSeconds });
  }
  context.usage.take.run({ userId, date, resetAt });
  return date;
}

/** Gives a scan back to the day that it was taken from, once. */
export function refundScan({ usage, scans }: Context, scan: ScanKey): void {
  usage.giveBack.run(scan);
  scans.markRefunded.run(scan);
}

/** Acts on the user's answer to a duplicate warning: discarding refunds, keeping does not. */
export function settleDuplicate(context: Context, receipt: Receipt): void {
  if (!isEdited(receipt)) return;
  const wasRefundable = context.scans.closeRefund.run(receipt).changes > 0;
  if (wasRefundable && receipt.state !== 'confirmed') refundScan(context, receipt);
}
