import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectUnread } from '@/store/notifications/selectors';

import { UnreadDot } from './UnreadDot';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFocusedSelector((state) => selectUnread(state).length);
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('notifications.openUnread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({ dot: { position: 'absolute', top: space.sm, right: space.sm } });
