import { Loading, Screen } from '@/components/ui';

export function AnalyticsScreen() {
  return (
    <Screen title="Analytics">
      <Loading />
    </Screen>
  );
}
