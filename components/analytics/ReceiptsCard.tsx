import type { Purchase } from '@capazo/core/receipts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { FigureRow } from '@/components/charts/FigureRow';
import { Money, StoreMonogram } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';

const FIRST_ROWS = 3;

interface ReceiptsCardProps {
  title: string;
  hint: string;
  total?: ReactNode;
  receipts: readonly Purchase[];
}

/** Lists receipts that the grocery figures leave out. Draws nothing where there is none. */
export function ReceiptsCard({ receipts, total, ...card }: ReceiptsCardProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const lookUp = useStoreLookup();
  const { shown, more } = useShowMore(receipts, FIRST_ROWS);
  if (receipts.length === 0) return null;
  return (
    <ChartCard {...card} action={total}>
      {shown.map((receipt) => {
        const { store, name } = lookUp(receipt.storeId);
        return (
          <FigureRow
            key={receipt.id}
            leading={<StoreMonogram store={store} />}
            title={name}
            caption={format.day(receipt.purchasedAt)}
            figure={<Money amount={receipt.total} currency={receipt.currency} />}
            onPress={() => navigation.navigate('Receipt', { id: receipt.id })}
          />
        );
      })}
      {more}
    </ChartCard>
  );
}
