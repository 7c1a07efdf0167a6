import {
  BROWSABLE,
  shiftPeriod,
  wholeHistory,
  type PeriodSummary,
  type PeriodUnit,
  type SpendingChange,
} from '@capazo/core/analytics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Hero, Icon, IconButton, Inline, Money, Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { brand } from '@/constants/theme';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { capitalize } from '@/locales/format';
import { selectPurchases } from '@/store';

import type { PeriodControl } from './PeriodUnits';
import { usePeriodTitle } from './usePeriodTitle';

const TRENDS = { more: 'trending-up', less: 'trending-down', same: 'trending-neutral' } as const;

/** A change below this would be shown as 0%. */
const LEAST_CHANGE = 0.005;

function trendOf({ ratio }: SpendingChange): keyof typeof TRENDS {
  if (Math.abs(ratio) < LEAST_CHANGE) return 'same';
  return ratio > 0 ? 'more' : 'less';
}

function Change({ change, unit }: { change: SpendingChange; unit: PeriodUnit }) {
  const { t } = useTranslation();
  const trend = trendOf(change);
  const percent = useFormat().percent(Math.abs(change.ratio));
  const earlier = usePeriodTitle()(change.against, unit);
  return (
    <Inline style={styles.change}>
      <Icon name={TRENDS[trend]} size={18} color="onBrand" />
      <Text variant="small" weight="medium" color="onBrand" style={styles.shrinking}>
        {t(`analytics.change.${trend}`, { percent, earlier })}
      </Text>
    </Inline>
  );
}

function Stepper({ period, onChange }: PeriodControl) {
  const { t } = useTranslation();
  const history = wholeHistory(useFocusedSelector(selectPurchases), useToday());
  const title = usePeriodTitle()(period, period.unit);
  useAnnouncement(title);
  return (
    <Inline justify="space-between">
      <IconButton
        plain
        icon="chevron-left"
        color="onBrand"
        label={t('analytics.previous')}
        disabled={period.from <= BROWSABLE.from}
        onPress={() => onChange(shiftPeriod(period, -1))}
        style={styles.arrow}
      />
      <Text
        testID="period-title"
        role="status"
        variant="strong"
        color="onBrand"
        align="center"
        style={styles.shrinking}
      >
        {capitalize(title)}
      </Text>
      <IconButton
        plain
        icon="chevron-right"
        color="onBrand"
        label={t('analytics.next')}
        disabled={period.to >= history.to}
        onPress={() => onChange(shiftPeriod(period, 1))}
        style={styles.arrow}
      />
    </Inline>
  );
}

/** The period, the way to its neighbours, and what its groceries came to. */
export function PeriodHero({ summary, ...control }: PeriodControl & { summary: PeriodSummary }) {
  const { t } = useTranslation();
  return (
    <Hero style={styles.hero}>
      <Stepper {...control} />
      <Stack align="center">
        <Text variant="label" color="onBrand">
          {t('common.groceries')}
        </Text>
        <Money
          testID="analytics-total"
          variant="display"
          color="onBrand"
          amount={summary.groceryTotal}
          currency={summary.currency}
        />
      </Stack>
      {summary.change && <Change change={summary.change} unit={control.period.unit} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.gap, paddingBottom: space.lg },
  arrow: { backgroundColor: brand.shade },
  shrinking: { flexShrink: 1 },
  change: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: brand.shade,
  },
});
