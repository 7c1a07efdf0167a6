import type { PeriodSummary } from '@capazo/core/analytics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { Column } from '@/components/charts/Column';
import { ShareRow } from '@/components/charts/ShareRow';
import { useWidth } from '@/components/charts/useWidth';
import { StoreMonogram } from '@/components/ui';
import { space } from '@/constants/scales';
import { storeColor } from '@/constants/swatches';
import { useFormat } from '@/hooks/useFormat';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';

import { useOpenHistory } from './useOpenHistory';

/** Wide enough for most chains' names. Long amounts widen it. */
const COLUMN_WIDTH = 67;
const FIGURE_WIDTH = 7.4;
const FIRST_ROWS = 2;

/** The largest stores stand as bars, as many as fit. The rest follow as rows. */
export function StoreCard({ summary: { byStore, currency, period } }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lookUp = useStoreLookup();
  const openHistory = useOpenHistory(period);
  const { width, onLayout } = useWidth();
  const longest = format.money(byStore[0]?.amount ?? 0, currency);
  const columnWidth = Math.max(COLUMN_WIDTH, longest.length * FIGURE_WIDTH);
  const fitting = Math.floor(width / columnWidth / useWindowDimensions().fontScale) || 1;

  const stores = byStore.map((portion) => ({ ...portion, ...lookUp(portion.key) }));
  const rest = useShowMore(width > 0 ? stores.slice(fitting) : [], FIRST_ROWS);
  const fullShare = byStore[0]?.share || 1;
  return (
    <ChartCard title={t('analytics.stores.title')} hint={t('analytics.stores.hint')}>
      <View onLayout={onLayout} style={styles.columns}>
        {stores.slice(0, fitting).map(({ key, store, name, amount, share }) => (
          <Column
            key={key}
            length={share / fullShare}
            color={storeColor(store)}
            value={format.money(amount, currency)}
            name={name}
            emblem={<StoreMonogram store={store} size={28} />}
            onPress={() => openHistory({ storeId: key })}
          />
        ))}
      </View>
      {rest.shown.map(({ key, store, ...figures }) => (
        <ShareRow
          key={key}
          {...figures}
          currency={currency}
          fullShare={fullShare}
          leading={<StoreMonogram store={store} />}
          swatch={storeColor(store)}
          onPress={() => openHistory({ storeId: key })}
        />
      ))}
      {rest.more}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -space.sm, paddingVertical: space.xs },
});
