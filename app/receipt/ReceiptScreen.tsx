import { Loading, Screen } from '@/components/ui';

export function ReceiptScreen() {
  return (
    <Screen title="Receipt">
      <Loading />
    </Screen>
  );
}
