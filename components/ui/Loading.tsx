import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { space } from '@/constants/scales';
import { useTheme } from '@/hooks/useTheme';

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label={t('common.loading')}
      style={{ padding: space.xxl }}
    />
  );
}
