import {
  namedLike,
  RECENT_DAYS,
  standingOf,
  STANDINGS,
  type Regular,
  type Standing,
} from '@capazo/core/compare';
import type { ListRenderItem } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OtherCurrencyNote } from '@/components/analytics/OtherCurrencyNote';
import { aboveKeyboard, List, Stack, Text } from '@/components/ui';
import { space } from '@/constants/scales';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useToday } from '@/hooks/useToday';
import { selectComparison } from '@/store/compare/selectors';

import { CompareHeader } from './CompareHeader';
import { ProductSearch } from './ProductSearch';
import { RegularCard } from './RegularCard';

/** A list longer than this gets a search field. */
const SHORT_LIST = 8;
/** As many as show beneath the header on opening. The rest follow the first frame. */
const FIRST_ROWS = 3;

/** A product, or the heading of those that follow. */
type Row = Regular | Standing;

const rowsOf = (regulars: readonly Regular[]): Row[] =>
  STANDINGS.flatMap((standing) => {
    const members = regulars.filter((regular) => standingOf(regular) === standing);
    return members.length > 0 ? [standing, ...members] : [];
  });

function Heading({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xxs" style={styles.row}>
      <Text variant="heading" role="heading">
        {t(`compare.groups.${standing}.title`)}
      </Text>
      <Text variant="small" color="muted">
        {t(`compare.groups.${standing}.hint`, { days: RECENT_DAYS })}
      </Text>
    </Stack>
  );
}

const renderRow: ListRenderItem<Row> = ({ item }) => (
  <View style={styles.row}>
    {typeof item === 'string' ? <Heading standing={item} /> : <RegularCard regular={item} />}
  </View>
);

export function RegularList() {
  const today = useToday();
  const comparison = useFocusedSelector((state) => selectComparison(state, today));
  const { regulars, leftOut, currency } = comparison;
  const isDrawn = useAfterPaint(true);
  const [typed, setTyped] = useState('');
  const rows = useMemo(() => {
    const matches = namedLike(typed);
    return rowsOf(regulars.filter(({ product }) => matches(product)));
  }, [regulars, typed]);

  const header = (
    <Stack gap="md">
      {typed === '' && <CompareHeader comparison={comparison} />}
      {(regulars.length > SHORT_LIST || typed !== '') && (
        <ProductSearch typed={typed} onType={setTyped} found={rows.length} />
      )}
    </Stack>
  );
  const footer = regulars.some((regular) => regular.verdict) && (
    <OtherCurrencyNote leftOut={leftOut} currency={currency} />
  );
  return (
    <List
      data={isDrawn ? rows : rows.slice(0, FIRST_ROWS)}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.product.id)}
      getItemType={(row) => typeof row}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.row}>{footer}</View>}
      renderScrollComponent={aboveKeyboard}
      contentContainerStyle={{ ...styles.content, paddingBottom: useBottomClearance() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm },
  row: { paddingTop: space.gap },
});
