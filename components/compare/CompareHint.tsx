import {
  missingForComparison,
  RECENT_DAYS,
  REGULAR_TIMES,
  type Comparison,
} from '@capazo/core/compare';
import { useTranslation } from 'react-i18next';

import { ScanInvitation } from '@/components/analytics/ScanInvitation';
import { Notice } from '@/components/ui';

/** Says what Compare needs, and which part of it the user's receipts still lack. */
export function CompareHint({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation();
  const missing = missingForComparison(comparison);
  if (!missing) return null;

  const title = t('compare.missing.title');
  const hint = t(`compare.missing.${missing}`, { times: REGULAR_TIMES, days: RECENT_DAYS });
  return missing === 'regulars' ? (
    <ScanInvitation icon="scale-balance" title={title} hint={hint} />
  ) : (
    <Notice tone="info" icon="scale-balance" title={title} message={hint} />
  );
}
