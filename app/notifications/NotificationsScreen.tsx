import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { EmptyInbox } from '@/components/notifications/EmptyInbox';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { IconButton, Screen, showErrorToast } from '@/components/ui';
import { space } from '@/constants/scales';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useRequest } from '@/hooks/useRequest';
import { useToday } from '@/hooks/useToday';
import { useAppDispatch } from '@/store';
import { selectInbox, selectUnread } from '@/store/notifications/selectors';
import { markRead } from '@/store/notifications/thunks';

/** By default the list would hold its place, and a new arrival would stay out of sight above. */
const SHOW_ARRIVALS = { disabled: true };

export function NotificationsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const paddingBottom = useBottomClearance();
  const inbox = useFocusedSelector(selectInbox);
  const unread = useFocusedSelector(selectUnread);
  const readAll = useRequest(() => dispatch(markRead(unread)), showErrorToast);
  const readAllButton = (
    <IconButton
      icon="check-all"
      label={t('notifications.markAllRead')}
      onPress={() => readAll.send()}
    />
  );

  return (
    <Screen
      title={t('notifications.title')}
      actions={unread.length > 0 && readAllButton}
      scroll={false}
    >
      <FlashList
        data={inbox}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} today={today} />}
        ListEmptyComponent={EmptyInbox}
        maintainVisibleContentPosition={SHOW_ARRIVALS}
        contentContainerStyle={{ paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom }}
      />
    </Screen>
  );
}
