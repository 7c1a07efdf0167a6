import type { Minor } from '@capazo/core/money';

import { useFormat } from '@/hooks/useFormat';

import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  amount: Minor;
  currency: string;
}

export function Money({ amount, currency, ...props }: MoneyProps) {
  const format = useFormat();
  return (
    <Text variant="strong" figures {...props}>
      {format.money(amount, currency)}
    </Text>
  );
}
