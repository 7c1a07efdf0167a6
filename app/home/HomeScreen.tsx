import { Loading, Screen } from '@/components/ui';

export function HomeScreen() {
  return (
    <Screen title="Home">
      <Loading />
    </Screen>
  );
}
