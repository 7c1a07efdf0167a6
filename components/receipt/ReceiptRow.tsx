import type { Receipt } from '@capazo/core/entities';
import { itemCountOf } from '@capazo/core/history';
import type { Minor } from '@capazo/core/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBox, Inline, Money, Stack, StoreMonogram, Text, TouchableCard } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { localDay } from '@/locales/format';
import { selectCurrency, useAppSelector } from '@/store';

import { STATE_LOOKS, StateTag } from './StateTag';
import { useOpenReceipt } from './useOpenReceipt';
import { useStoreOf } from './useStoreOf';
import { dotted, shortDay } from './wording';

/** What a receipt is called while nothing has been read from it. */
const UNREAD_TITLES = {
  queued: 'receipt.newScan',
  processing: 'receipt.newScan',
  rejected: 'receipt.notAReceipt',
  failed: 'receipt.notRead',
  review: null,
  confirmed: null,
} as const;

interface ReceiptGlanceProps {
  receipt: Receipt;
  /** A part of the total, to show in its place. */
  amount?: Minor | null;
}

/** A receipt's store, date, item count, total and state. */
export const ReceiptGlance = memo(function ReceiptGlance({
  receipt,
  amount = receipt.total,
}: ReceiptGlanceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStoreOf(receipt);
  const { state, total, currency, lines } = receipt;
  const isForeign = useAppSelector(selectCurrency) !== currency;
  const unread = UNREAD_TITLES[state];

  return (
    <Inline gap="gap">
      {unread ? <IconBox {...STATE_LOOKS[state]} /> : <StoreMonogram store={store} />}
      <Stack grow gap="xxs">
        <Text variant="strong" numberOfLines={2}>
          {unread ? t(unread) : (store?.name ?? t('common.unknownStore'))}
        </Text>
        <Text variant="caption">
          {dotted(
            shortDay(receipt.purchasedAt ?? localDay(receipt.createdAt), format),
            lines.length > 0 && t('receipt.items', { count: itemCountOf(lines) }),
            receipt.kind === 'other' && t('common.otherSpending'),
            state === 'confirmed' && isForeign && t('receipt.notInTotals'),
          )}
        </Text>
      </Stack>
      <Stack align="flex-end" gap="xxs">
        {amount !== null && <Money amount={amount} currency={currency} />}
        {state === 'confirmed' ? (
          <Text variant="caption">
            {total !== null && amount !== total
              ? t('receipt.partOf', { total: format.money(total, currency) })
              : t('receipt.states.confirmed')}
          </Text>
        ) : (
          <StateTag state={state} />
        )}
      </Stack>
    </Inline>
  );
});

/** A card that opens its receipt. */
export const ReceiptRow = memo(function ReceiptRow({ receipt }: { receipt: Receipt }) {
  const open = useOpenReceipt();
  return (
    <TouchableCard label={null} onPress={() => open(receipt)}>
      <ReceiptGlance receipt={receipt} />
    </TouchableCard>
  );
});
