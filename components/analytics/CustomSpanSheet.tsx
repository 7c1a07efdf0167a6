import { customSpanSchema, wholeHistory, type Span } from '@capazo/core/analytics';
import { addDays } from '@capazo/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ClockInput, Inline, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useToday';
import { selectPurchases, useAppSelector } from '@/store';

const SHORTCUT_DAYS = [30, 90, 365];
const ENDS = ['from', 'to'] as const;

interface CustomSpanSheetProps {
  span: Span;
  onChoose: (span: Span) => void;
  onClose: () => void;
}

export function CustomSpanSheet({ span: { from, to }, onChoose, onClose }: CustomSpanSheetProps) {
  const { t } = useTranslation();
  const { ruleText } = useMessages();
  const today = useToday();
  const purchases = useAppSelector(selectPurchases);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customSpanSchema),
    defaultValues: { from, to },
  });

  const apply = (
    <Button label={t('analytics.custom.apply')} onPress={() => void handleSubmit(onChoose)()} />
  );
  return (
    <Sheet title={t('analytics.custom.title')} onClose={onClose} footer={apply}>
      <Inline wrap style={{ rowGap: 0 }}>
        {SHORTCUT_DAYS.map((days) => (
          <Chip
            key={days}
            text={t('analytics.custom.lastDays', { days })}
            onPress={() => onChoose({ from: addDays(today, 1 - days), to: today })}
          />
        ))}
        <Chip
          text={t('analytics.custom.allTime')}
          onPress={() => onChoose(wholeHistory(purchases, today))}
        />
      </Inline>
      {ENDS.map((end) => (
        <Controller
          key={end}
          control={control}
          name={end}
          rules={{ deps: 'to' }}
          render={({ field, fieldState: { error } }) => (
            <ClockInput
              mode="date"
              label={t(`analytics.custom.${end}`)}
              value={field.value || null}
              onChange={(day) => field.onChange(day ?? '')}
              error={error && ruleText(error.message)}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
