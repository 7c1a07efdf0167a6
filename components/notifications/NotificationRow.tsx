import type { Notification } from '@capazo/core/entities';
import { daysBetween, type Day } from '@capazo/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBox, Stack, Text, TouchableCard } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { localDay } from '@/locales/format';

import { describe } from './describe';
import { LOOKS } from './looks';
import { UnreadDot } from './UnreadDot';
import { useOpenNotification } from './useOpenNotification';

export function NotificationRow({
  notification,
  today,
}: {
  notification: Notification;
  today: Day;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotification();
  const { type, sentAt, readAt } = notification;
  const { title, body } = describe(notification, format.locale);
  const sentOn = localDay(sentAt);
  const nearDays = [t('notifications.today'), t('notifications.yesterday')];
  const day = nearDays[daysBetween(sentOn, today)] ?? format.day(sentOn);

  return (
    <TouchableCard label={null} onPress={() => open(notification)} style={styles.row}>
      <IconBox {...LOOKS[type]} />
      <Stack grow gap="xxs">
        <Text weight={readAt ? 'medium' : 'bold'} color={readAt ? 'body' : 'heading'}>
          {title}
        </Text>
        <Text variant="small" color={readAt ? 'muted' : 'body'}>
          {body}
        </Text>
        <Text variant="caption" style={styles.time}>{`${day}, ${format.time(sentAt)}`}</Text>
      </Stack>
      <View style={styles.mark}>
        {!readAt && <UnreadDot role="img" aria-label={t('notifications.unread')} />}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: space.gap },
  time: { marginTop: space.xs },
  mark: { width: space.sm, alignItems: 'center', paddingTop: space.xs },
});
