import {
  activeDaysOf,
  badgesToAward,
  countCategories,
  countStoresCompared,
  streakOf,
} from '@capazo/core/achievements';
import { compareRegulars } from '@capazo/core/compare';
import type { Notification, UserBadge } from '@capazo/core/entities';
import { newNotification } from '@capazo/core/notifications';
import { isPurchase } from '@capazo/core/receipts';
import { addDays, dayOf, type Day } from '@capazo/core/time';

import type { History } from './history';

const TIPS = 3;
const DAYS_BETWEEN_TIPS = 2;

function productsOf(history: History) {
  const byId = new Map(history.products.map((product) => [product.id, product]));
  return { product: (id: string) => byId.get(id) };
}

/** The badges that a history deserves, each dated by the receipt that earned it. */
export function badgesEarnedBy(history: History, currency: string): UserBadge[] {
  const products = productsOf(history);
  const purchases = history.receipts.filter(isPurchase);
  return purchases.reduce<UserBadge[]>((earned, { purchasedAt, createdAt }, index) => {
    const soFar = purchases.slice(0, index + 1).reverse();
    const today = dayOf(purchasedAt);
    const measures = {
      receipts: () => soFar.length,
      longestStreak: () => streakOf(activeDaysOf(soFar), today).longest,
      categoriesUsed: () => countCategories(soFar),
      storesCompared: () =>
        countStoresCompared(soFar, products, compareRegulars(soFar, products, { currency, today })),
    };
    return [...earned, ...badgesToAward((what) => measures[what](), earned, createdAt)];
  }, []);
}

/** Tips from the last few days about the history's largest savings. The latest is unread. */
export function tipsAbout(history: History, currency: string, today: Day): Notification[] {
  const purchases = history.receipts.filter(isPurchase).reverse();
  const { regulars } = compareRegulars(purchases, productsOf(history), { currency, today });
  return regulars.slice(0, TIPS).flatMap(({ product, verdict }, index) => {
    const store = history.stores.find(({ id }) => id === verdict?.cheapest.storeId);
    if (!store || !verdict) return [];
    const day = addDays(today, -1 - index * DAYS_BETWEEN_TIPS);
    const sentAt = `${day}T10:00:00.000Z`;
    const tip = newNotification('saving', day, sentAt, {
      productId: product.id,
      productName: product.displayName,
      storeName: store.name,
      saving: verdict.saving,
      currency,
    });
    return { ...tip, readAt: index === 0 ? null : sentAt };
  });
}
