import { LIMITS } from '@capazo/core/entities';
import { itemCountOf } from '@capazo/core/history';
import type { Minor } from '@capazo/core/money';
import type { Draft } from '@capazo/core/review';
import { useTranslation } from 'react-i18next';

import { PaperFoot, PaperHead, Perforation } from '@/components/receipt/Paper';
import { Totals } from '@/components/receipt/Totals';
import { Button, Inline, Tag, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';

export function LinesHead({ lines }: Pick<Draft, 'lines'>) {
  const { t } = useTranslation();
  const doubts = lines.filter((line) => line.uncertain).length;
  return (
    <PaperHead>
      <Inline justify="space-between" wrap>
        <Text variant="label" role="heading">
          {t('receipt.items', { count: itemCountOf(lines) })}
        </Text>
        {doubts > 0 && (
          <Tag tone="warning" icon="eye-outline" label={t('review.toCheck', { count: doubts })} />
        )}
        {doubts === 0 && lines.length > 0 && <Text variant="caption">{t('review.tapToEdit')}</Text>}
      </Inline>
    </PaperHead>
  );
}

interface LinesFootProps {
  draft: Draft;
  total: Minor | null;
  onAdd: () => void;
}

export function LinesFoot({ draft: { lines, currency }, total, onAdd }: LinesFootProps) {
  const { t } = useTranslation();
  const { codeText } = useMessages();
  return (
    <PaperFoot>
      {lines.length < LIMITS.linesPerReceipt ? (
        <Button compact variant="tinted" icon="plus" label={t('review.line.add')} onPress={onAdd} />
      ) : (
        <Text variant="caption">{codeText('too_many_lines')}</Text>
      )}
      <Perforation />
      <Totals lines={lines} total={total} currency={currency} />
    </PaperFoot>
  );
}
