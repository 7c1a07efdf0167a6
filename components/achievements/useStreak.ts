import type { Streak } from '@capazo/core/achievements';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useToday } from '@/hooks/useToday';
import { selectStreak } from '@/store/achievements/selectors';

export function useStreak(): Streak {
  const today = useToday();
  return useFocusedSelector((state) => selectStreak(state, today));
}
