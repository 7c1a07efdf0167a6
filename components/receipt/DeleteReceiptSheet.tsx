import type { Receipt } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet } from '@/components/ui';

import { ReceiptGlance } from './ReceiptRow';
import { useDeleteReceipt } from './useDeleteReceipt';

interface DeleteReceiptSheetProps {
  receipt: Receipt;
  onClose: () => void;
  /** Called as the receipt goes, to leave a screen that shows it. */
  onDelete?: () => void;
}

export function DeleteReceiptSheet({ receipt, onClose, onDelete }: DeleteReceiptSheetProps) {
  const { t } = useTranslation();
  const remove = useDeleteReceipt(t('receipt.remove.done'));
  const confirm = () => {
    onClose();
    onDelete?.();
    remove(receipt.id);
  };
  return (
    <ConfirmSheet
      icon="trash-can-outline"
      title={t('receipt.remove.title')}
      message={t('receipt.remove.message')}
      confirm={{ label: t('common.delete'), onPress: confirm }}
      onClose={onClose}
    >
      <Card>
        <ReceiptGlance receipt={receipt} />
      </Card>
    </ConfirmSheet>
  );
}
