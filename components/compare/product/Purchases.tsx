import { isRefund, type Sighting } from '@capazo/core/compare';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { FigureRow } from '@/components/charts/FigureRow';
import { Money, StoreMonogram } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';

import { usePriceWords } from '../usePriceWords';

const FIRST_ROWS = 5;

function remarkOn({ line }: Sighting) {
  if (isRefund(line)) return 'refund';
  if (line.reduced) return 'reduced';
  return line.discount > 0 ? 'offer' : null;
}

function PurchaseRow({ sighting }: { sighting: Sighting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { receipt, line } = sighting;
  const { store, name } = useStoreLookup()(receipt.storeId);
  const price = usePriceWords(receipt.currency).printed(line);
  const remark = remarkOn(sighting);
  const facts = [
    format.day(receipt.purchasedAt),
    `${format.decimal(line.quantity)}\u00A0×\u00A0${price}`,
    remark && t(`compare.purchases.${remark}`),
  ];
  return (
    <FigureRow
      leading={<StoreMonogram store={store} />}
      title={name}
      caption={facts.filter(Boolean).join(' · ')}
      figure={<Money amount={line.lineTotal} currency={receipt.currency} />}
      onPress={() => navigation.navigate('Receipt', { id: receipt.id })}
    />
  );
}

export function Purchases({ sightings }: { sightings: readonly Sighting[] }) {
  const { t } = useTranslation();
  const { shown, more } = useShowMore(sightings, FIRST_ROWS);
  const hint = t(sightings.length > 0 ? 'compare.purchases.hint' : 'compare.purchases.none');
  return (
    <ChartCard title={t('compare.purchases.title')} hint={hint}>
      {shown.map((sighting) => (
        <PurchaseRow key={`${sighting.receipt.id}:${sighting.line.id}`} sighting={sighting} />
      ))}
      {more}
    </ChartCard>
  );
}
