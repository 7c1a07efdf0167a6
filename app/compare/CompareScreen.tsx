import { Loading, Screen } from '@/components/ui';

export function CompareScreen() {
  return (
    <Screen title="Compare">
      <Loading />
    </Screen>
  );
}
