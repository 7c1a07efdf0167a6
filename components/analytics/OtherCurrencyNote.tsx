import { USER_CURRENCIES, type Receipt } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { Chip, Icon, Inline, Notice, Stack, Text } from '@/components/ui';
import { usePreferenceChange } from '@/hooks/usePreferenceChange';

interface OtherCurrencyNoteProps {
  leftOut: readonly Pick<Receipt, 'currency'>[];
  /** The user's own. */
  currency: string;
  /** For where nothing else is counted, which suggests that the currency is set wrongly. */
  offerSwitch?: boolean;
}

/** Says that receipts are missing from the totals beside it. Draws nothing where none is. */
export function OtherCurrencyNote({ leftOut, currency, offerSwitch }: OtherCurrencyNoteProps) {
  const { t } = useTranslation();
  const change = usePreferenceChange();
  if (leftOut.length === 0) return null;

  const currencies = [...new Set(leftOut.map((receipt) => receipt.currency))];
  const likely = USER_CURRENCIES.find((each) => currencies.includes(each));
  const others = currencies.join(', ');
  const message = t('analytics.otherCurrency', { count: leftOut.length, others });

  if (offerSwitch && likely) {
    return (
      <Notice
        tone="info"
        icon="cash-multiple"
        message={`${message} ${t('analytics.onlyCurrency', { currency })}`}
      >
        <Inline>
          <Chip
            icon="swap-horizontal"
            text={t('analytics.switchCurrency', { currency: likely })}
            onPress={() => change({ currency: likely })}
          />
        </Inline>
      </Notice>
    );
  }
  return (
    <Inline align="flex-start">
      <Icon name="information-outline" size={16} color="muted" />
      <Stack grow>
        <Text variant="caption">{message}</Text>
      </Stack>
    </Inline>
  );
}
