import { Notice } from '@/components/ui';
import { selectConnection, useAppSelector } from '@/store';

/** Says, before the user types anything, that this screen cannot work offline. */
export function NeedsConnection({ message }: { message: string }) {
  const offline = useAppSelector(selectConnection) === 'offline';
  return offline && <Notice tone="warning" icon="wifi-off" message={message} />;
}
