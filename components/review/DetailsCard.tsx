import { LIMITS } from '@capazo/core/entities';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Field, FieldError, Inline, Stack } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';

import { CurrencyButton } from './CurrencyButton';
import { DetailChips, type DetailsProps } from './DetailChips';
import { StoreSuggestions } from './StoreSuggestions';

interface DetailsCardProps extends DetailsProps {
  /** Half a number is no mistake, so errors wait for the first try at saving. */
  showErrors: boolean;
  photo: ReactNode;
}

/** A receipt's store, total, currency, date and kind, beside its photo. */
export function DetailsCard({ showErrors, photo, ...details }: DetailsCardProps) {
  const { t } = useTranslation();
  const { ruleText } = useMessages();
  const { draft, check, onChange } = details;
  const [firstName] = useState(draft.storeName);
  const isNaming = draft.storeName === '' || draft.storeName !== firstName;
  const setName = (storeName: string) => onChange({ storeName });
  const errors = showErrors ? check.problems : {};

  return (
    <Card large>
      <Inline gap="gap" align="stretch">
        <Stack grow gap="gap">
          <Field
            label={t('review.store')}
            placeholder={t('review.storePlaceholder')}
            value={draft.storeName}
            onChangeText={setName}
            maxLength={LIMITS.nameLength}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          {isNaming && <StoreSuggestions typed={draft.storeName} onChoose={setName} />}
          <Field
            amount
            label={t('receipt.total')}
            value={draft.total}
            onChangeText={(total) => onChange({ total })}
            error={errors.total && ruleText(errors.total)}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            trailing={
              <CurrencyButton
                currency={draft.currency}
                onChange={(currency) => onChange({ currency })}
              />
            }
          />
        </Stack>
        {photo}
      </Inline>
      <DetailChips {...details} />
      {errors.day !== undefined && <FieldError error={ruleText(errors.day)} />}
    </Card>
  );
}
