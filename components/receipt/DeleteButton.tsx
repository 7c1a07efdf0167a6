import type { Receipt } from '@capazo/core/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import { DeleteReceiptSheet } from './DeleteReceiptSheet';

/** For the header of a screen that shows one receipt. */
export function DeleteButton(props: { receipt: Receipt; onDelete: () => void }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('receipt.remove.action')}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteReceiptSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
