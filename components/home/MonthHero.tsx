import type { PeriodSummary } from '@capazo/core/analytics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Hero, Icon, Inline, Money, Stack, Text, Touchable, type IconName } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { CATEGORY_SWATCHES } from '@/constants/swatches';
import { brand } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

const TURN_MS = 600;
const TOP_CATEGORIES = 3;

interface FaceProps {
  title: string;
  /** Tells what is on the other side. */
  icon?: IconName;
  /** In degrees. The face is in view at 0. */
  angle: number;
  isBack?: boolean;
  children: ReactNode;
}

function Face({ title, icon, angle, isBack, children }: FaceProps) {
  const still = useReducedMotion();
  return (
    <Animated.View
      aria-hidden={angle !== 0}
      style={[
        styles.face,
        isBack && styles.back,
        {
          transform: [{ perspective: 1200 }, { rotateY: `${angle}deg` }],
          transitionProperty: 'transform',
          transitionDuration: still ? 0 : TURN_MS,
        },
      ]}
    >
      <Hero style={styles.hero}>
        <Inline>
          <Text variant="label" color="onBrand" style={styles.grow}>
            {title}
          </Text>
          {icon && <Icon name={icon} color="onBrand" size={20} />}
        </Inline>
        {children}
      </Hero>
    </Animated.View>
  );
}

function Spent({ summary }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const month = format.day(useToday(), 'monthName');
  const { groceryTotal, groceries, currency, change } = summary;
  const difference = groceries.length > 0 && change ? change.difference : 0;
  return (
    <>
      <Stack>
        <Money
          testID="month-total"
          variant="display"
          color="onBrand"
          amount={groceryTotal}
          currency={currency}
        />
        <Text variant="small" color="onBrand">
          {groceries.length > 0
            ? t('receipt.count', { count: groceries.length })
            : t('home.nothingYet', { month })}
        </Text>
      </Stack>
      {difference !== 0 && (
        <Inline style={styles.change}>
          <Icon name={difference > 0 ? 'trending-up' : 'trending-down'} color="onBrand" size={16} />
          <Text variant="caption" color="onBrand" style={styles.shrink}>
            {t(difference > 0 ? 'home.more' : 'home.less', {
              amount: format.money(Math.abs(difference), currency),
            })}
          </Text>
        </Inline>
      )}
    </>
  );
}

function Breakdown({ summary: { byCategory, currency } }: { summary: PeriodSummary }) {
  const format = useFormat();
  return (
    <Stack gap="sm" style={styles.rows}>
      {byCategory.slice(0, TOP_CATEGORIES).map(({ key, amount }) => (
        <Inline key={key}>
          <Icon name={CATEGORY_SWATCHES[key].icon} color="onBrand" size={18} />
          <Text
            variant="small"
            weight="medium"
            color="onBrand"
            numberOfLines={1}
            style={styles.grow}
          >
            {format.category(key)}
          </Text>
          <Money
            variant="small"
            weight="bold"
            color="onBrand"
            amount={amount}
            currency={currency}
          />
        </Inline>
      ))}
    </Stack>
  );
}

/** This month's groceries. It turns over to the largest categories. */
export function MonthHero({ summary }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const [turned, setTurned] = useState(false);
  const hasBack = summary.byCategory.length > 0;
  const front = (
    <Face
      title={t('home.month')}
      icon={hasBack ? 'chart-pie' : undefined}
      angle={hasBack && turned ? 180 : 0}
    >
      <Spent summary={summary} />
    </Face>
  );
  if (!hasBack) return <View style={styles.card}>{front}</View>;

  return (
    <Touchable
      label={null}
      accessibilityHint={t('home.turnHint')}
      onPress={() => setTurned(!turned)}
      style={styles.card}
    >
      {front}
      <Face isBack title={t('home.breakdown')} icon="arrow-u-left-top" angle={turned ? 0 : -180}>
        <Breakdown summary={summary} />
      </Face>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radius.xl },
  // The faces share one place, so the card is as tall as the taller of them.
  face: { width: '100%', backfaceVisibility: 'hidden' },
  back: { left: '-100%' },
  hero: { flexGrow: 1, minHeight: 152, justifyContent: 'space-between' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  rows: { flexGrow: 1, justifyContent: 'space-evenly', paddingTop: space.xs },
  change: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.lg,
    backgroundColor: brand.shade,
  },
});
