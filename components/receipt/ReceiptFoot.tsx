import { categorySplit, portionsOf } from '@capazo/core/analytics';
import type { Receipt } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Inline, Money, Section, Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { CATEGORY_SWATCHES } from '@/constants/swatches';
import { useFormat } from '@/hooks/useFormat';

import { PaperFoot, Perforation } from './Paper';
import { Totals } from './Totals';

function CategorySplit({ receipt }: { receipt: Receipt }) {
  const format = useFormat();
  const portions = portionsOf(categorySplit(receipt));
  return (
    <Card large>
      <Inline aria-hidden gap="xxs" align="stretch" style={styles.bar}>
        {portions.map(({ key, share }) => (
          <View
            key={key}
            style={{ flexGrow: share, backgroundColor: CATEGORY_SWATCHES[key].color }}
          />
        ))}
      </Inline>
      {portions.map(({ key, amount, share }) => (
        <Inline key={key}>
          <View style={[styles.dot, { backgroundColor: CATEGORY_SWATCHES[key].color }]} />
          <Text variant="small" weight="medium" color="heading" style={styles.name}>
            {format.category(key)}
          </Text>
          <Text variant="caption" figures>
            {format.percent(share)}
          </Text>
          <Money
            variant="small"
            weight="bold"
            color="heading"
            align="right"
            amount={amount}
            currency={receipt.currency}
            style={styles.amount}
          />
        </Inline>
      ))}
    </Card>
  );
}

/** All that Receipt detail shows below the lines. */
export function ReceiptFoot({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const hasLines = receipt.lines.length > 0;
  return (
    <Stack gap="md">
      <PaperFoot>
        {!hasLines && <Text variant="small">{t('receipt.noLines')}</Text>}
        <Perforation />
        <Totals lines={receipt.lines} total={receipt.total} currency={receipt.currency} />
      </PaperFoot>
      {hasLines && receipt.kind === 'grocery' && (
        <Section title={t('receipt.byCategory')}>
          <CategorySplit receipt={receipt} />
        </Section>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.gap, marginBottom: space.xs, borderRadius: radius.pill, overflow: 'hidden' },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
  amount: { minWidth: 56 },
});
