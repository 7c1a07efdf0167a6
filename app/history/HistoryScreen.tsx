import { Loading, Screen } from '@/components/ui';

export function HistoryScreen() {
  return (
    <Screen title="History">
      <Loading />
    </Screen>
  );
}
