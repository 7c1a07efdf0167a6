import { LIMITS, type Product } from '@capazo/core/entities';
import { renameProduct } from '@capazo/core/products';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BoundField } from '@/components/ui';

import { EditSheet, useSheetEdit } from './EditSheet';

const schema = z.object({
  name: z.string().trim().min(1, 'empty').max(LIMITS.nameLength, 'name_long'),
});

export function RenameSheet({ product, onClose }: { product: Product; onClose: () => void }) {
  const { t } = useTranslation();
  const request = useSheetEdit(product.id, onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: product.displayName },
  });
  const save = () =>
    void handleSubmit(({ name }) =>
      request.send((current, now) => renameProduct(current, name, now)),
    )();

  return (
    <EditSheet
      title={t('compare.product.rename')}
      request={request}
      onSave={save}
      onClose={onClose}
    >
      <BoundField
        control={control}
        name="name"
        label={t('compare.product.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </EditSheet>
  );
}
