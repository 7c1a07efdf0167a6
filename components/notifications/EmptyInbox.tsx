import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Loading } from '@/components/ui';
import { selectHistoryComplete, selectUser, useAppSelector } from '@/store';

export function EmptyInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = useAppSelector(selectHistoryComplete);
  const isOn = useAppSelector((state) => selectUser(state)?.notifyEnabled);
  if (!isComplete) return <Loading />;
  return (
    <EmptyState
      art={<Illustration icon={isOn ? 'bell-outline' : 'bell-off-outline'} />}
      title={t('notifications.empty.title')}
      hint={t(`notifications.empty.${isOn ? 'hint' : 'off'}`)}
    >
      {!isOn && (
        <Button
          variant="tinted"
          label={t('notifications.empty.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </EmptyState>
  );
}
