import { Loading, Screen } from '@/components/ui';

export function ReviewScreen() {
  return (
    <Screen title="Review">
      <Loading />
    </Screen>
  );
}
