import { LEVELS, nextRankOf, type Rank } from '@capazo/core/achievements';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Hero, Icon, Inline, Stack, Text } from '@/components/ui';
import { MEDAL_PAINTS } from '@/constants/medals';
import { radius, space } from '@/constants/scales';
import { brand } from '@/constants/theme';

import { RankBasket } from './Emblems';
import { Pop } from './Pop';
import { ProgressRing } from './ProgressRing';
import { useIsCramped } from './useIsCramped';

export function RankHero({ rank }: { rank: Rank }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const size = isCramped ? 100 : 124;
  const next = nextRankOf(rank);
  const outlook = next
    ? t('achievements.rank.toGo', {
        points: next.pointsToGo,
        rank: t(`achievements.rank.names.level${next.level}`),
      })
    : t('achievements.rank.top');

  return (
    <Hero style={styles.hero}>
      <Inline gap="md">
        <ProgressRing share={next?.share ?? 1} size={size} label={t('achievements.rank.progress')}>
          <Pop>
            <RankBasket level={rank.level} across={size} />
          </Pop>
        </ProgressRing>
        <Stack grow gap="xs">
          <Text variant="label" color="onBrand">
            {t('achievements.rank.position', { level: rank.level, levels: LEVELS.length })}
          </Text>
          <Text variant={isCramped ? 'subtitle' : 'headline'} role="heading" color="onBrand">
            {t(`achievements.rank.names.level${rank.level}`)}
          </Text>
          <Text weight="medium" color="onBrand">
            {t('achievements.points', { points: rank.points })}
          </Text>
        </Stack>
      </Inline>
      <Inline justify="center" style={styles.outlook}>
        <Icon name={next ? 'star-four-points' : 'crown'} size={16} swatch={MEDAL_PAINTS.gold} />
        <Text variant="small" weight="medium" color="onBrand" style={styles.words}>
          {outlook}
        </Text>
      </Inline>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.md, gap: space.md },
  outlook: {
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: brand.shade,
  },
  words: { flexShrink: 1 },
});
