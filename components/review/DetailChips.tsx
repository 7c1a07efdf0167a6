import type { Draft, DraftCheck } from '@capazo/core/review';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_LOOKS, useKindOptions } from '@/components/receipt/useKindOptions';
import { Button, Chip, ClockInput, Inline, OptionSheet, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMessages } from '@/hooks/useMessages';

export interface DetailsProps {
  draft: Draft;
  check: DraftCheck;
  onChange: (change: Partial<Draft>) => void;
}

/** Changes go straight to the draft, so closing the sheet loses nothing. */
function DateSheet({ draft, check, onChange, onClose }: DetailsProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { ruleText } = useMessages();
  return (
    <Sheet
      title={t('review.dateAndTime')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ClockInput
        mode="date"
        label={t('review.date')}
        value={draft.day}
        error={draft.day && check.problems.day ? ruleText(check.problems.day) : undefined}
        onChange={(day) => onChange({ day })}
      />
      <ClockInput
        mode="time"
        label={t('review.time')}
        hint={t('review.timeHint')}
        value={draft.time}
        onChange={(time) => onChange({ time })}
      />
    </Sheet>
  );
}

/** A receipt's date and kind. Each chip opens its picker. */
export function DetailChips(props: DetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const kinds = useKindOptions();
  const { draft, check, onChange } = props;
  const [open, setOpen] = useState<'date' | 'kind'>();
  const close = () => setOpen(undefined);

  const chip = (name: NonNullable<typeof open>, text: string) => ({
    text,
    label: `${t(`review.${name}`)}: ${text}`,
    onPress: () => setOpen(name),
  });

  return (
    <>
      <Inline wrap style={{ rowGap: 0 }}>
        <Chip
          icon="calendar-blank-outline"
          state={check.purchasedAt ? 'plain' : 'missing'}
          {...chip(
            'date',
            check.purchasedAt ? format.wallClock(check.purchasedAt) : t('review.addDate'),
          )}
        />
        <Chip
          icon={KIND_LOOKS[draft.kind].icon}
          {...chip('kind', t(KIND_LOOKS[draft.kind].name))}
        />
      </Inline>
      {open === 'date' && <DateSheet {...props} onClose={close} />}
      {open === 'kind' && (
        <OptionSheet
          title={t('review.kind')}
          options={kinds}
          value={draft.kind}
          onChange={(kind) => onChange({ kind })}
          onClose={close}
        />
      )}
    </>
  );
}
