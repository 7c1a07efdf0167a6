import type { NotificationType } from '@capazo/core/notifications';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const LOOKS: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  saving: { icon: 'piggy-bank-outline', tone: 'success' },
  streak: { icon: 'fire', tone: 'accent' },
  scanReady: { icon: 'receipt-text-check-outline', tone: 'info' },
};
