import type { Receipt } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useMessages } from '@/hooks/useMessages';
import { selectAllowance, selectConnection, selectScanProgress, useAppSelector } from '@/store';

interface ScanStatus {
  title: string;
  hint: string;
  /** How much has been uploaded, from 0 to 1. Absent while nothing is under way. */
  sent?: number;
}

/** Where a scan stands that has no lines to review, in the user's words. */
export function useScanStatus({ id, state, rejectReason }: Receipt): ScanStatus {
  const { t } = useTranslation();
  const format = useFormat();
  const { codeText } = useMessages();
  const progress = useAppSelector((root) => selectScanProgress(root, id));
  const isOnline = useAppSelector(selectConnection) === 'online';
  const { resetAt } = useAppSelector(selectAllowance);

  if (state === 'rejected')
    return { title: t('scan.rejected.title'), hint: t('scan.rejected.hint') };
  if (!progress) return { title: t('scan.failed.title'), hint: codeText(rejectReason) };
  if (progress.step === 'limit') {
    return {
      title: t('scan.limit.title'),
      hint: t('scan.progress.limitHint', { time: format.time(resetAt) }),
    };
  }
  if (!isOnline) return { title: t('scan.progress.offline'), hint: t('scan.progress.offlineHint') };
  return {
    title: t(`scan.progress.${progress.step}`),
    hint: t('scan.progress.mayLeave'),
    sent:
      progress.step === 'uploading'
        ? (progress.fraction ?? 0)
        : Number(progress.step === 'reading'),
  };
}
