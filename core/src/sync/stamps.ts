import { instantOf, type Instant } from '../time';

/** An edit is stamped later than the version it changed, even where the clock is behind. */
export const stampAfter = (previous: Instant, now: Instant): Instant =>
  now > previous ? now : instantOf(Date.parse(previous) + 1);

/**
 * Last write wins. Gives the stamp to store a sent record under, or null where the stored
 * version stays. A stamp from the future is brought back, so a fast clock cannot lock a record.
 */
export function admittedStamp(
  sent: Instant,
  stored: Instant | undefined,
  now: Instant,
): Instant | null {
  const clamped = sent < now ? sent : now;
  if (stored === undefined) return clamped;
  return sent > stored ? stampAfter(stored, clamped) : null;
}

/** One request, timed by the device's clock, and the time that the server gave in its answer. */
interface Exchange {
  sentAt: number;
  answeredAt: number;
  serverTime: Instant;
}

/**
 * What to add to a device's clock to get the server's. The server read its clock at some point
 * during the exchange, so the offset moves only as far as that proves it wrong.
 */
export function correctedOffset(
  offset: number,
  { sentAt, answeredAt, serverTime }: Exchange,
): number {
  const time = Date.parse(serverTime);
  return Math.min(Math.max(offset, time - answeredAt), time - sentAt);
}
