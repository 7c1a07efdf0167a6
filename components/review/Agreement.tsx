import type { Minor } from '@capazo/core/money';
import { mismatchOf, sumOfLines } from '@capazo/core/receipts';
import type { Draft } from '@capazo/core/review';
import { useTranslation } from 'react-i18next';

import { Icon, Inline, Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** Whether the lines add up to the total. It stays in view, and follows every edit. */
export function Agreement({ draft: { lines, currency }, total }: { draft: Draft; total: Minor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const excess = mismatchOf(total, lines);

  if (excess === null) {
    return (
      <Inline gap="xs" justify="center">
        <Icon name="check-circle" color="success" size={16} />
        <Text variant="caption" color="success" style={{ flexShrink: 1 }}>
          {t('review.agrees')}
        </Text>
      </Inline>
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('review.mismatch.title')}
      message={t(excess > 0 ? 'review.mismatch.over' : 'review.mismatch.under', {
        sum: format.money(sumOfLines(lines), currency),
        difference: format.money(Math.abs(excess), currency),
      })}
    />
  );
}
