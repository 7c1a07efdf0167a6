import type { Notification } from '@capazo/core/entities';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { localDay } from '@/locales/format';
import { reportError } from '@/services/crashReports';
import { selectReceipt, useAppStore } from '@/store';
import { selectIsActiveOn } from '@/store/achievements/selectors';
import { markRead } from '@/store/notifications/thunks';

/** Marks a notification read, and goes to where its subject stands now. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return useCallback(
    (notification) => {
      const { type, payload } = notification;
      const state = store.getState();
      if (type === 'saving') {
        navigation.navigate('Product', { id: payload.productId });
      } else if (type === 'streak') {
        navigation.navigate(
          selectIsActiveOn(state, localDay(Date.now())) ? 'Achievements' : 'Scan',
        );
      } else {
        const receipt = selectReceipt(state, payload.receiptId);
        const isUnsaved = receipt && receipt.state !== 'confirmed';
        navigation.navigate(isUnsaved ? 'Review' : 'Receipt', { id: payload.receiptId });
      }
      store.dispatch(markRead([notification])).catch(reportError);
    },
    [navigation, store],
  );
}
