import { BADGES, badgeTitle, type Badge } from '@capazo/core/achievements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Stack, Text, TouchableCard } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';

import { BadgeProgress } from './BadgeProgress';
import { BadgeSheet } from './BadgeSheet';
import { Medal } from './Emblems';
import { useBadgeState } from './useBadgeState';
import { useIsCramped } from './useIsCramped';

function BadgeTile({ badge, onPress }: { badge: Badge; onPress: () => void }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { earnedOn, done } = useBadgeState(badge);
  const column = useIsCramped() ? styles.half : styles.third;
  return (
    <TouchableCard large label={null} onPress={onPress} style={[styles.tile, column]}>
      <Medal badge={badge} earned={!!earnedOn} size={80} />
      <Stack style={styles.title}>
        <Text variant="small" weight="bold" color={earnedOn ? 'heading' : 'body'} align="center">
          {badgeTitle(badge, locale)}
        </Text>
      </Stack>
      {earnedOn ? (
        <Inline gap="xs" wrap justify="center" style={styles.date}>
          <View role="img" aria-label={t('achievements.badges.earned')}>
            <Icon name="check-circle" size={12} color="success" />
          </View>
          <Text variant="caption" color="success">
            {earnedOn}
          </Text>
        </Inline>
      ) : (
        <BadgeProgress done={done} goal={badge.goal} />
      )}
    </TouchableCard>
  );
}

export function BadgeGrid() {
  const [opened, setOpened] = useState<Badge>();
  return (
    <>
      <Inline wrap align="stretch">
        {BADGES.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} onPress={() => setOpened(badge)} />
        ))}
      </Inline>
      {opened && <BadgeSheet badge={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.gap,
  },
  half: { flexBasis: '45%' },
  third: { flexBasis: '30%' },
  title: { flexGrow: 1, padding: space.xs },
  // As tall as the progress that a locked neighbour shows, so that titles line up.
  date: { minHeight: 26, alignContent: 'center' },
});
