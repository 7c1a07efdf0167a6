import { useTranslation } from 'react-i18next';

import { BadgeGrid } from '@/components/achievements/BadgeGrid';
import { PointSources } from '@/components/achievements/PointSources';
import { RankHero } from '@/components/achievements/RankHero';
import { RankLadder } from '@/components/achievements/RankLadder';
import { StreakCard } from '@/components/achievements/StreakCard';
import { Loading, Rise, Screen, Section } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectHistoryLoading, useAppSelector } from '@/store';
import { selectRank } from '@/store/achievements/selectors';

function Achievements() {
  const { t } = useTranslation();
  const rank = useFocusedSelector(selectRank);
  return (
    <>
      <Rise>
        <RankHero rank={rank} />
      </Rise>
      <Rise order={1}>
        <StreakCard />
      </Rise>
      <Rise order={2}>
        <Section title={t('achievements.badges.title')}>
          <BadgeGrid />
        </Section>
      </Rise>
      <Section title={t('achievements.rank.all')}>
        <RankLadder yours={rank.level} />
      </Section>
      <Section title={t('achievements.sources.title')}>
        <PointSources />
      </Section>
    </>
  );
}

export function AchievementsScreen() {
  const { t } = useTranslation();
  const isLoading = useAppSelector(selectHistoryLoading);
  return (
    <Screen title={t('achievements.title')}>{isLoading ? <Loading /> : <Achievements />}</Screen>
  );
}
