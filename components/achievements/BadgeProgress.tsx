import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, ProgressBar, Stack, Text } from '@/components/ui';

export function BadgeProgress({ done, goal }: { done: number; goal: number }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={styles.progress}>
      <ProgressBar share={done / goal} height={6} />
      <Inline gap="xs" wrap justify="center">
        <View role="img" aria-label={t('achievements.badges.locked')}>
          <Icon name="lock" size={12} color="muted" />
        </View>
        <Text variant="caption">{t('achievements.badges.progress', { done, goal })}</Text>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { width: '80%' } });
