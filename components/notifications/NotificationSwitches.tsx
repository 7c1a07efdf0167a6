export function NotificationSwitches() {
  return null;
}
