import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { BasketBanner } from '@/components/account/BasketBanner';
import { ServerChoice } from '@/components/account/ServerChoice';
import { NotificationSwitches } from '@/components/notifications/NotificationSwitches';
import { ExportRow } from '@/components/settings/ExportRow';
import { PreferencesCard } from '@/components/settings/PreferencesCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ListGroup, ListRow, Screen, Section, Text } from '@/components/ui';
import { selectUser, useAppSelector } from '@/store';

import type { StackScreen } from '../navigation/routes';

export function SettingsScreen({ navigation }: StackScreen<'Settings'>) {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  if (!user) return null;

  return (
    <Screen title={t('settings.title')}>
      <BasketBanner title={t('settings.yours')} detail={user.email} />
      <Section quiet title={t('settings.preferences')}>
        <PreferencesCard preferences={user} />
      </Section>
      <Section quiet title={t('settings.notifications')}>
        <NotificationSwitches />
      </Section>
      <Section quiet title={t('settings.data')}>
        <ListGroup>
          <ExportRow />
          <ListRow
            icon="shield-check-outline"
            tone="success"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListGroup>
      </Section>
      <Section quiet title={t('settings.account')}>
        <ListGroup>
          <ListRow
            icon="key-outline"
            title={t('settings.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('settings.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
      <ServerChoice />
      <Text variant="caption" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
