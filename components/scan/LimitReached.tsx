import { LIMITS } from '@capazo/core/entities';
import type { Instant } from '@capazo/core/time';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Stack } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function LimitReached({
  resetAt,
  onEnterByHand,
}: {
  resetAt: Instant;
  onEnterByHand: () => void;
}) {
  const { t } = useTranslation();
  const time = useFormat().time(resetAt);
  return (
    <Stack justify="center" style={{ flexGrow: 0.7 }}>
      <EmptyState
        plain
        art={<Illustration icon="weather-night" tone="info" />}
        title={t('scan.limit.title')}
        hint={t('scan.limit.hint', { limit: LIMITS.scansPerDay, time })}
      >
        <Button icon="pencil-outline" label={t('scan.byHand')} onPress={onEnterByHand} />
      </EmptyState>
    </Stack>
  );
}
