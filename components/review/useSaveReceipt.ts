import { isWithin, spanAround } from '@capazo/core/analytics';
import type { Receipt } from '@capazo/core/entities';
import type { ReviewedReceipt } from '@capazo/core/receipts';
import { dayOf } from '@capazo/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRequest, type Request } from '@/hooks/useRequest';
import { useToday } from '@/hooks/useToday';
import { haptics } from '@/services/haptics';
import { newId } from '@/services/ids';
import { clearDraft, confirmReceipt, useAppDispatch } from '@/store';

import { NEW_RECEIPT } from './useDraft';

export function useSaveReceipt(
  receipt: Receipt | undefined,
  onSaved: () => void,
): Request<ReviewedReceipt> {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const today = useToday();
  // Fixed for the screen's life, so that saving again after a failure makes no second receipt.
  const [id] = useState(() => receipt?.id ?? newId());

  return useRequest(async (reviewed: ReviewedReceipt) => {
    await dispatch(confirmReceipt(id, reviewed));
    if (!receipt) dispatch(clearDraft(NEW_RECEIPT));
    haptics.success();
    onSaved();
    // An older receipt leaves this month's figures as they were, so say where it went.
    const day = dayOf(reviewed.purchasedAt);
    const isThisMonth = isWithin(day, spanAround('month', today));
    showToast(
      isThisMonth ? t('review.saved') : t('review.savedTo', { month: format.day(day, 'month') }),
    );
  });
}
