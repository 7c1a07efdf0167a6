import type { Receipt } from '@capazo/core/entities';
import type { Minor } from '@capazo/core/money';
import type { Draft } from '@capazo/core/review';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';

import { Agreement } from './Agreement';
import { DuplicateChoice, useOriginalOf } from './Duplicate';

interface ReviewFooterProps {
  receipt: Receipt | undefined;
  draft: Draft;
  total: Minor | null;
  saving: { busy: boolean; error: unknown };
  onSave: () => void;
  onDiscard: () => void;
}

export function ReviewFooter({
  receipt,
  draft,
  total,
  saving,
  onSave,
  onDiscard,
}: ReviewFooterProps) {
  const { t } = useTranslation();
  const { errorText } = useMessages();
  const original = useOriginalOf(receipt);
  // A receipt entered by hand may be a total and nothing more.
  const expectsLines = draft.lines.length > 0 || receipt?.state === 'review';
  return (
    <>
      {saving.error !== undefined && <Notice tone="danger" message={errorText(saving.error)} />}
      {total !== null && expectsLines && <Agreement draft={draft} total={total} />}
      {receipt && original ? (
        <DuplicateChoice
          receipt={receipt}
          saving={saving.busy}
          onKeep={onSave}
          onDiscard={onDiscard}
        />
      ) : (
        <Button label={t('common.save')} busy={saving.busy} onPress={onSave} />
      )}
    </>
  );
}
