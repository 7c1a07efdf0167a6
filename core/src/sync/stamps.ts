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
