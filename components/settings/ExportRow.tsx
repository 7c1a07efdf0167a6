import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, showErrorToast, showToast } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { useTheme } from '@/hooks/useTheme';
import { exportData, selectConnection, useAppDispatch, useAppSelector } from '@/store';

export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const idle = useAppSelector(selectConnection) === 'offline' ? 'offline' : 'hint';
  const { send, busy } = useRequest(async () => {
    await dispatch(exportData());
    showToast(t('settings.export.done'));
  }, showErrorToast);

  return (
    <ListRow
      icon="tray-arrow-down"
      tone="info"
      title={t('settings.export.title')}
      subtitle={t(`settings.export.${busy ? 'working' : idle}`)}
      trailing={busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
      onPress={send}
    />
  );
}
