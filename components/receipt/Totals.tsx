import { savingsOf } from '@capazo/core/history';
import type { Minor } from '@capazo/core/money';
import { sumOfLines, type UnfiledLine } from '@capazo/core/receipts';
import { useTranslation } from 'react-i18next';

import { Inline, Money, Stack, Text, type TextProps } from '@/components/ui';

interface TotalsProps {
  lines: readonly UnfiledLine[];
  total: Minor | null;
  currency: string;
}

/** The foot of the till roll. The lines' own sum shows only where it is not the total. */
export function Totals({ lines, total, currency }: TotalsProps) {
  const { t } = useTranslation();
  const sum = sumOfLines(lines);
  const savings = savingsOf(lines);

  const row = (label: string, amount: Minor, look: TextProps = { variant: 'small' }) => (
    <Inline justify="space-between" wrap>
      <Text {...look}>{label}</Text>
      <Money {...look} amount={amount} currency={currency} />
    </Inline>
  );

  return (
    <Stack gap="xs">
      {savings > 0 && row(t('receipt.subtotal'), sum + savings)}
      {savings > 0 &&
        row(t('receipt.savings'), 0 - savings, { variant: 'small', color: 'success' })}
      {(total === null || (sum !== total && lines.length > 0)) && row(t('receipt.sumOfLines'), sum)}
      {total !== null && row(t('receipt.total'), total, { variant: 'heading' })}
    </Stack>
  );
}
