import type { ReactNode } from 'react';

import { Card, Inline, Stack, Text } from '@/components/ui';

interface ChartCardProps {
  title: string;
  /** What the figures are, or what touching them does. */
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, hint, action, children }: ChartCardProps) {
  return (
    <Card large role="region" aria-label={title}>
      <Inline align="flex-start">
        <Stack grow gap="xxs">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {!!hint && <Text variant="caption">{hint}</Text>}
        </Stack>
        {action}
      </Inline>
      {children}
    </Card>
  );
}
