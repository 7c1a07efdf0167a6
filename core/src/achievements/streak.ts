import type { Receipt } from '../entities';
import { addDays, dayOf, daysBetween, type Day } from '../time';

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: Day | null;
}

type Confirmed = Pick<Receipt, 'confirmedOn' | 'createdAt'>;

/** A receipt that reached the server without its day counts for the day it was made. */
export const confirmationDay = (purchase: Confirmed): Day =>
  purchase.confirmedOn ?? dayOf(purchase.createdAt);

/** The days on which at least one of these purchases was confirmed, oldest first. */
export const activeDaysOf = (purchases: readonly Confirmed[]): Day[] =>
  [...new Set(purchases.map(confirmationDay))].sort();

interface Run {
  first: Day;
  last: Day;
  length: number;
}

function runsOf(activeDays: readonly Day[]): Run[] {
  const runs: Run[] = [];
  for (const day of activeDays) {
    const run = runs.at(-1);
    if (run && daysBetween(run.last, day) === 1) {
      run.last = day;
      run.length += 1;
    } else {
      runs.push({ first: day, last: day, length: 1 });
    }
  }
  return runs;
}

/** A streak lasts until a whole day has been missed. */
export function streakOf(activeDays: readonly Day[], today: Day): Streak {
  const runs = runsOf(activeDays);
  // After a flight west the latest day can be tomorrow. Anything later came from a wrong clock.
  const [yesterday, tomorrow] = [addDays(today, -1), addDays(today, 1)];
  const alive = runs.find(({ first, last }) => last >= yesterday && first <= tomorrow);
  return {
    current: alive?.length ?? 0,
    longest: runs.reduce((longest, run) => Math.max(longest, run.length), 0),
    lastActiveDate: activeDays.at(-1) ?? null,
  };
}
