import { awardOf, type Badge } from '@capazo/core/achievements';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { localDay } from '@/locales/format';
import { MEASURE_SELECTORS, selectUserBadges } from '@/store/achievements/selectors';

/** The day a badge was earned, ready to show, and how much of its goal is done. */
export function useBadgeState(badge: Badge): { earnedOn: string | undefined; done: number } {
  const today = useToday();
  const format = useFormat();
  const award = useFocusedSelector((state) => awardOf(badge, selectUserBadges(state)));
  const done = useFocusedSelector((state) =>
    award ? badge.goal : Math.min(badge.goal, MEASURE_SELECTORS[badge.measure](state, today)),
  );
  return { earnedOn: award && format.day(localDay(award.earnedAt)), done };
}
