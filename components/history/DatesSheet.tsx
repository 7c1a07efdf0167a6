import { periodAround, shiftPeriod } from '@capazo/core/analytics';
import type { Filters } from '@capazo/core/history';
import type { Day } from '@capazo/core/time';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ClockInput, Inline, Sheet } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

type Dates = Pick<Filters, 'from' | 'to'>;

const PRESETS = ['any', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

const presetsOn = (today: Day): Record<(typeof PRESETS)[number], Dates> => ({
  any: {},
  thisMonth: periodAround('month', today),
  lastMonth: shiftPeriod(periodAround('month', today), -1),
  thisYear: periodAround('year', today),
  lastYear: shiftPeriod(periodAround('year', today), -1),
});

interface DatesSheetProps extends Dates {
  onChange: (dates: Dates) => void;
  onClose: () => void;
}

/** Changes apply as they are made, so closing the sheet loses nothing. */
export function DatesSheet({ from, to, onChange, onClose }: DatesSheetProps) {
  const { t } = useTranslation();
  const presets = presetsOn(useToday());
  const choose = (preset: Dates) => {
    onClose();
    onChange({ from: preset.from, to: preset.to });
  };

  return (
    <Sheet
      title={t('history.filters.dates')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Inline wrap style={{ rowGap: 0 }}>
        {PRESETS.map((name) => (
          <Chip
            key={name}
            text={t(`history.dates.${name}`)}
            state={presets[name].from === from && presets[name].to === to ? 'selected' : 'plain'}
            onPress={() => choose(presets[name])}
          />
        ))}
      </Inline>
      <ClockInput
        mode="date"
        label={t('history.dates.from')}
        value={from ?? null}
        onChange={(day) => onChange({ from: day ?? undefined })}
      />
      <ClockInput
        mode="date"
        label={t('history.dates.to')}
        value={to ?? null}
        error={from && to && to < from ? t('history.dates.backwards') : undefined}
        onChange={(day) => onChange({ to: day ?? undefined })}
      />
    </Sheet>
  );
}
