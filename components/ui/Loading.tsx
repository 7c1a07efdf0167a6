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
      accessible
      // Unlike a View, it does not take `aria-label` on a phone.
      accessibilityLabel={t('common.loading')}
      style={{ padding: space.xxl }}
    />
  );
}
