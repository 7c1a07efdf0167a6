import type { User } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { BasketMark } from '@/components/art/Illustration';
import { Hero, Inline, Stack, Text } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { localDay } from '@/locales/format';

export function AccountCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const month = useFormat().day(localDay(user.createdAt), 'month');
  return (
    <Hero style={{ padding: space.md }}>
      <Inline gap="gap">
        <BasketMark size={60} />
        <Stack grow gap="xxs">
          <Text variant="strong" color="onBrand" selectable>
            {user.email}
          </Text>
          <Text variant="small" color="onBrand">
            {t('settings.since', { month })}
          </Text>
        </Stack>
      </Inline>
    </Hero>
  );
}
