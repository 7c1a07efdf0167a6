import type { Day } from '@capazo/core/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDay } from '@/locales/format';

const CHECK_EVERY_MS = 30_000;

export function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

const today = () => localDay(Date.now());

/** The local day. It changes at midnight under an open screen too. */
export const useToday = (): Day => useSyncExternalStore(watchClock, today);
