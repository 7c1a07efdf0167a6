import type { UnfiledLine } from '@capazo/core/receipts';
import { withLine, type Draft } from '@capazo/core/review';
import { useTranslation } from 'react-i18next';

import { OptionSheet, showToast } from '@/components/ui';
import { useCategoryOptions } from '@/hooks/useCategoryOptions';

import { LineSheet } from './LineSheet';
import type { OpenLine } from './ReviewLine';
import type { DraftChange } from './useDraft';

interface LineEditorProps extends OpenLine {
  draft: Draft;
  onChange: (change: DraftChange) => void;
  onClose: () => void;
}

/** Opens the sheet for a line or for its category, and writes the outcome to the draft. */
export function LineEditor({ line, part, draft, onChange, onClose }: LineEditorProps) {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const put = (edited: UnfiledLine, place?: number) =>
    onChange(({ lines }) => ({ lines: withLine(lines, edited, place) }));

  if (part === 'category') {
    return (
      <OptionSheet
        title={t('review.line.category')}
        options={categories}
        value={line.categoryId}
        onChange={(categoryId) => put({ ...line, categoryId })}
        onClose={onClose}
      />
    );
  }

  const remove = () => {
    const place = draft.lines.findIndex(({ id }) => id === line.id);
    onClose();
    onChange({ lines: draft.lines.filter(({ id }) => id !== line.id) });
    showToast(t('review.line.removed'), {
      icon: 'trash-can-outline',
      action: { label: t('common.undo'), onPress: () => put(line, place) },
    });
  };

  return (
    <LineSheet
      line={line}
      currency={draft.currency}
      onSave={(edited) => {
        onClose();
        put(edited);
      }}
      onDelete={part === 'new' ? undefined : remove}
      onClose={onClose}
    />
  );
}
