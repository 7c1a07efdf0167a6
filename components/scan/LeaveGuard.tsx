import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { photoDevice, type PickedFile } from '@/services/photos';

/** Asks before the screen is left with photos that were never sent to be read. */
export function LeaveGuard({ files }: { files: PickedFile[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const leave = () => {
    files.forEach(photoDevice.release);
    navigation.dispatch(leaving);
  };
  return (
    <ConfirmSheet
      icon="image-off-outline"
      title={t('scan.tray.leaveTitle')}
      message={t('scan.tray.leaveHint')}
      confirm={{ label: t('review.line.leave'), onPress: leave }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
