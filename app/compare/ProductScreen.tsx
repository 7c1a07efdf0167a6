import { Loading, Screen } from '@/components/ui';

export function ProductScreen() {
  return (
    <Screen title="Product">
      <Loading />
    </Screen>
  );
}
