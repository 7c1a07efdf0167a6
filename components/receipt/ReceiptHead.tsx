import type { Receipt } from '@capazo/core/entities';
import { itemCountOf, savingsOf } from '@capazo/core/history';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OtherCurrencyNote } from '@/components/analytics/OtherCurrencyNote';
import { Card, Inline, Money, Notice, Stack, StoreMonogram, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useReceiptImages } from '@/hooks/useReceiptImages';
import { selectCurrency, selectDraft, useAppSelector } from '@/store';

import { PaperHead } from './Paper';
import { PhotoThumb } from './PhotoThumb';
import { StateTag } from './StateTag';
import { KIND_LOOKS } from './useKindOptions';
import { useStoreOf } from './useStoreOf';

function Summary({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const store = useStoreOf(receipt);
  const images = useReceiptImages(receipt);
  const { id, total, currency, purchasedAt } = receipt;
  const savings = savingsOf(receipt.lines);

  return (
    <Card large>
      <Inline gap="gap" align="stretch">
        <Stack grow gap="gap" justify="space-between">
          <Inline gap="gap">
            <StoreMonogram store={store} />
            <Stack grow>
              <Text variant="heading" role="heading">
                {store?.name ?? t('common.unknownStore')}
              </Text>
              {purchasedAt !== null && (
                <Text variant="caption">{format.wallClock(purchasedAt)}</Text>
              )}
            </Stack>
          </Inline>
          {total !== null && <Money variant="title" amount={total} currency={currency} />}
        </Stack>
        <PhotoThumb images={images} onPress={() => navigation.navigate('Photo', { id })} />
      </Inline>
      <Inline wrap>
        <StateTag state={receipt.state} />
        <Tag label={t(KIND_LOOKS[receipt.kind].name)} />
        {images.status === 'none' && <Tag label={t('receipt.photo.none')} />}
        {savings > 0 && (
          <Tag
            tone="success"
            icon="tag-outline"
            label={t('receipt.youSaved', { amount: format.money(savings, currency) })}
          />
        )}
      </Inline>
    </Card>
  );
}

/** All that Receipt detail shows above the lines. */
export function ReceiptHead({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const hasDraft = useAppSelector((state) => selectDraft(state, receipt.id) !== undefined);
  return (
    <Stack gap="md">
      <Summary receipt={receipt} />
      {hasDraft && <Notice tone="info" icon="pencil-outline" message={t('receipt.unsaved')} />}
      {receipt.currency !== currency && (
        <OtherCurrencyNote leftOut={[receipt]} currency={currency} />
      )}
      <PaperHead>
        <Text variant="label" role="heading">
          {t('receipt.items', { count: itemCountOf(receipt.lines) })}
        </Text>
      </PaperHead>
    </Stack>
  );
}
