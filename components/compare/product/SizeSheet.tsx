import {
  asPrinted,
  PACK_UNITS,
  packSizeSchema,
  type PackUnit,
  type StorePrice,
} from '@capazo/core/compare';
import type { Size } from '@capazo/core/entities';
import { setPackSize } from '@capazo/core/products';
import { lineName } from '@capazo/core/receipts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BoundField, Button, Segments, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStoreLookup } from '@/hooks/useStoreLookup';

import { usePriceWords } from '../usePriceWords';
import { EditSheet, useSheetEdit } from './EditSheet';

interface SizeSheetProps {
  /** The product that keeps the size. */
  productId: string;
  price: StorePrice;
  /** To start from where there is no size yet. */
  likelyUnit: PackUnit;
  onClose: () => void;
}

/** Asks once how much a store's pack holds, where its till does not say. */
export function SizeSheet({ productId, price, likelyUnit, onClose }: SizeSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const request = useSheetEdit(productId, onClose);
  const known = price.size && asPrinted(price.size);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(packSizeSchema),
    defaultValues: {
      amount: known ? format.decimal(known.amount) : '',
      unit: known?.unit ?? likelyUnit,
    },
  });
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control, name: 'unit', rules: { deps: 'amount' } });

  const keep = (size: Size | null) =>
    request.send((product, now) => setPackSize(product, price.storeId, size, now));
  const save = () => void handleSubmit(keep)();
  const question = t('compare.size.question', {
    name: lineName(price.line),
    price: usePriceWords(price.receipt.currency).printed(price.line),
    store: useStoreLookup()(price.storeId).name,
  });

  return (
    <EditSheet title={t('compare.size.title')} request={request} onSave={save} onClose={onClose}>
      <Text variant="small">{question}</Text>
      <BoundField
        control={control}
        name="amount"
        label={t('compare.size.amount')}
        hint={t('compare.size.multipack')}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={save}
      />
      <Segments
        label={t('compare.size.unit')}
        options={PACK_UNITS.map((value) => ({ value, label: t(`compare.size.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      {known && (
        <Button
          compact
          variant="ghost"
          label={t('compare.size.forget')}
          onPress={() => keep(null)}
        />
      )}
    </EditSheet>
  );
}
