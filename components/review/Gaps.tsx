import type { Receipt } from '@capazo/core/entities';
import { sumOfLines } from '@capazo/core/receipts';
import { asTyped } from '@capazo/core/review';
import { addDays, dayOf } from '@capazo/core/time';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { localDay } from '@/locales/format';

import type { DetailsProps } from './DetailChips';
import { Suggestion } from './Suggestion';

/** Asks for a missing date or total, with a suggestion. Neither is ever filled in silently. */
export function Gaps({
  receipt,
  draft,
  check,
  onChange,
}: DetailsProps & { receipt: Receipt | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const scannedOn = receipt ? localDay(receipt.createdAt) : today;
  const sum = sumOfLines(draft.lines);
  // A till in another time zone may have reached tomorrow.
  const isInFuture = check.purchasedAt !== null && dayOf(check.purchasedAt) > addDays(today, 1);

  return (
    <>
      {draft.day === null && (
        <Suggestion
          message={t('review.noDate')}
          action={t('review.use', { value: format.day(scannedOn) })}
          onAccept={() => onChange({ day: scannedOn })}
        />
      )}
      {isInFuture && <Notice tone="warning" message={t('review.futureDate')} />}
      {draft.total.trim() === '' && draft.lines.length > 0 && (
        <Suggestion
          message={t('review.noTotal')}
          action={t('review.use', { value: format.money(sum, draft.currency) })}
          onAccept={() => onChange({ total: asTyped(sum, format.locale) })}
        />
      )}
    </>
  );
}
