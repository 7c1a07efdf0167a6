import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import type { PushPermission } from '@/services/push/gateway';
import { openSystemSettings } from '@/services/systemSettings';

function Denial() {
  const { t } = useTranslation('translation', { keyPrefix: 'notifications.permission' });
  const remedy = t(openSystemSettings ? 'deniedOnPhone' : 'deniedInBrowser');
  return (
    <>
      <Notice
        tone="info"
        icon="bell-off-outline"
        title={t('denied')}
        message={`${remedy} ${t('meanwhile')}`}
      />
      {openSystemSettings && (
        <Button compact variant="tinted" label={t('openSettings')} onPress={openSystemSettings} />
      )}
    </>
  );
}

/** Says why notifications would not show outside the app, and what to do about it. */
export function PermissionNotice({
  permission,
  ask,
}: {
  permission: PushPermission;
  ask: () => void;
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'notifications.permission' });
  if (permission === 'granted') return null;
  if (permission === 'denied') return <Denial />;
  return (
    <>
      <Notice tone="info" message={t(permission)} />
      {permission === 'undetermined' && (
        <Button compact variant="tinted" label={t('ask')} onPress={ask} />
      )}
    </>
  );
}
