import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useRequest, type Request } from '@/hooks/useRequest';
import { useAppDispatch } from '@/store';
import { editProduct, type ProductEdit } from '@/store/compare/edits';

/** Saves an edit of a product, then closes its sheet. */
export function useSheetEdit(productId: string, onClose: () => void): Request<ProductEdit> {
  const dispatch = useAppDispatch();
  return useRequest((edit: ProductEdit) => dispatch(editProduct(productId, edit)).then(onClose));
}

interface EditSheetProps {
  title: string;
  request: Request<ProductEdit>;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A small form. If saving fails it says why and stays open, so that nothing typed is lost. */
export function EditSheet({ request, onSave, children, ...sheet }: EditSheetProps) {
  const { t } = useTranslation();
  const { errorText } = useMessages();
  return (
    <Sheet
      {...sheet}
      footer={<Button label={t('common.save')} busy={request.busy} onPress={onSave} />}
    >
      {children}
      {!!request.error && <Notice tone="danger" message={errorText(request.error)} />}
    </Sheet>
  );
}
