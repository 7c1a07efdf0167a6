import { Loading, Screen } from '@/components/ui';

export function AchievementsScreen() {
  return (
    <Screen title="Achievements">
      <Loading />
    </Screen>
  );
}
