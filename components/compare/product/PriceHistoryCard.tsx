import type { PriceHistory, ProductProfile, StorePrice } from '@capazo/core/compare';
import { addDays, daysBetween } from '@capazo/core/time';
import { useNavigation } from '@react-navigation/native';
import { extent } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { LineChart } from '@/components/charts/LineChart';
import { LineLegend, withDashes } from '@/components/charts/LineLegend';
import { Text } from '@/components/ui';
import { storeColor } from '@/constants/swatches';
import { useFormat } from '@/hooks/useFormat';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';

import { usePriceWords } from '../usePriceWords';

/** Over more days than this, dates on the axis name their month and year. */
const LONG_SPAN_DAYS = 120;
/** Those of the stores last shopped at. More are hard to tell apart. */
const FIRST_LINES = 6;
const TICK_PLACES = [0, 0.5, 1];

function reachOf(lines: PriceHistory['lines']) {
  const prices = lines.flatMap((line) => line.prices);
  const [first = '', last = ''] = extent(prices, (price) => price.day);
  const [lowest = 0, highest = 0] = extent(prices, (price) => price.price);
  return { first, days: daysBetween(first, last), lowest, highest };
}

export function PriceHistoryCard({ profile: { history, currency } }: { profile: ProductProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = usePriceWords(currency);
  const lookUp = useStoreLookup();
  const { basis, leftOut } = history;
  const { shown: lines, more } = useShowMore(history.lines, FIRST_LINES);
  if (lines.length === 0) return null;

  const { first, days, lowest, highest } = reachOf(lines);
  const series = withDashes(
    lines.map(({ storeId, prices }) => ({
      key: storeId,
      name: lookUp(storeId).name,
      color: storeColor(lookUp(storeId).store),
      points: prices.map((datum) => ({ x: daysBetween(first, datum.day), y: datum.price, datum })),
    })),
  );
  const xTicks = TICK_PLACES.map((place) => Math.round(place * days)).map((at) => ({
    at,
    label: format.day(addDays(first, at), days > LONG_SPAN_DAYS ? 'monthYearShort' : 'short'),
  }));
  const top = words.price(highest, basis);
  const range = lowest === highest ? top : `${words.price(lowest, 'item')} – ${top}`;
  const read = (price?: StorePrice) =>
    price
      ? {
          value: words.price(price.price, basis),
          caption: `${format.day(price.day)} · ${lookUp(price.storeId).name}`,
        }
      : {
          value: range,
          caption: t(lowest === highest ? 'compare.history.steady' : 'compare.history.range'),
        };

  return (
    <ChartCard title={t('compare.history.title')} hint={t('compare.history.hint')}>
      <LineChart
        label={t('compare.history.chart', { range })}
        series={series}
        xDomain={[0, days]}
        xTicks={xTicks}
        formatY={(price) => format.unitPrice(price, currency)}
        read={read}
        onOpen={({ receipt }) => navigation.navigate('Receipt', { id: receipt.id })}
      />
      <LineLegend series={series} />
      {more}
      {leftOut > 0 && (
        <Text variant="caption">{t('compare.history.leftOut', { count: leftOut })}</Text>
      )}
    </ChartCard>
  );
}
