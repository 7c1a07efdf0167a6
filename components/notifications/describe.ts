import type { Notification } from '@capazo/core/entities';
import { formatMoney, type Locale } from '@capazo/core/money';

import { i18n } from '@/locales';
import type { Wording } from '@/store/notifications/courier';

/** A record holds facts and no words, so the list follows a change of language. */
export function describe({ type, payload }: Notification, locale: Locale): Wording {
  const t = i18n.getFixedT(locale, 'translation', 'notifications');
  const worded = (title: string, body: string) => ({ title, body, topic: t(`${type}.topic`) });
  switch (type) {
    case 'saving':
      return worded(
        t('saving.title', { product: payload.productName, store: payload.storeName }),
        t('saving.body', { saving: formatMoney(payload.saving, payload.currency, locale) }),
      );
    case 'streak':
      return payload.streak > 0
        ? worded(t('streak.title'), t('streak.body', { next: payload.streak + 1 }))
        : worded(t('streak.freshTitle'), t('streak.freshBody'));
    case 'scanReady': {
      const store = payload.storeName;
      const title = store ? t('scanReady.storeTitle', { store }) : t('scanReady.title');
      return worded(title, t('scanReady.body'));
    }
  }
}
