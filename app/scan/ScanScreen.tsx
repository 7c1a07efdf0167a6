import { Loading, Screen } from '@/components/ui';

export function ScanScreen() {
  return (
    <Screen title="Scan">
      <Loading />
    </Screen>
  );
}
