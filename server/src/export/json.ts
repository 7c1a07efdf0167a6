import { BADGES, standingOf } from '@capazo/core/achievements';
import { CATEGORIES } from '@capazo/core/categories';
import { pricePointSchema, pricePointsOf } from '@capazo/core/compare';
import { notificationSchema, receiptSchema, type Receipt, type User } from '@capazo/core/entities';
import { isPurchase } from '@capazo/core/receipts';
import type { Day, Instant } from '@capazo/core/time';

import type { Usage } from '../scans/queries';
import type { UserRecords } from './collect';

export interface Account extends UserRecords {
  user: User;
  scanUsage: Usage[];
  exportedAt: Instant;
  today: Day;
}

function* wireReceipts(receipts: Receipt[]) {
  for (const receipt of receipts) {
    const { lines, ...header } = receiptSchema.encode(receipt);
    yield { ...header, lines: lines.map((line) => ({ ...line, receiptId: receipt.id })) };
  }
}

function* wirePricePoints(receipts: Receipt[]) {
  for (const receipt of receipts) {
    yield* pricePointsOf([receipt]).map((point) => pricePointSchema.encode(point));
  }
}

/** One JSON object, written a list item at a time. */
function* jsonObject(singles: object, lists: Record<string, Iterable<unknown>>) {
  yield JSON.stringify(singles, null, 2).slice(0, -'\n}'.length);
  for (const [name, items] of Object.entries(lists)) {
    yield `,\n  "${name}": [`;
    let separator = '';
    for (const item of items) {
      yield `${separator}\n    ${JSON.stringify(item)}`;
      separator = ',';
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}

/** Every entity of the user's: those that are stored, and those that derive from them. */
export function accountJson(account: Account): Iterable<string> {
  const { user, exportedAt, today, receipts, notifications, ...plainLists } = account;
  const { streak, rank } = standingOf(receipts.filter(isPurchase), account.userBadges, today);
  const userId = user.id;
  return jsonObject(
    { exportedAt, user, streak: { userId, ...streak }, rank: { userId, ...rank } },
    {
      receipts: wireReceipts(receipts),
      ...plainLists,
      pricePoints: wirePricePoints(receipts),
      notifications: notifications.map((notification) => notificationSchema.encode(notification)),
      badges: BADGES.map(({ measure, goal, ...badge }) => badge),
      categories: CATEGORIES,
    },
  );
}
