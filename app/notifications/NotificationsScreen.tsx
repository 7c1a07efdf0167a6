import { Loading, Screen } from '@/components/ui';

export function NotificationsScreen() {
  return (
    <Screen title="Notifications">
      <Loading />
    </Screen>
  );
}
