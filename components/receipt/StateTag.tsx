import type { ReceiptState } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { Tag, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const STATE_LOOKS: Record<ReceiptState, { icon: IconName; tone?: Tone }> = {
  queued: { icon: 'clock-outline', tone: 'info' },
  processing: { icon: 'line-scan', tone: 'info' },
  review: { icon: 'eye-outline', tone: 'warning' },
  confirmed: { icon: 'check', tone: 'success' },
  rejected: { icon: 'image-off-outline' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function StateTag({ state }: { state: ReceiptState }) {
  const { t } = useTranslation();
  return <Tag label={t(`receipt.states.${state}`)} tone={STATE_LOOKS[state].tone} />;
}
