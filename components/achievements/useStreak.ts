import type { Streak } from '@capazo/core/achievements';

import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store';
import { selectStreak } from '@/store/achievements/selectors';

export function useStreak(): Streak {
  const today = useToday();
  return useAppSelector((state) => selectStreak(state, today));
}
