import { PREFERENCE_OF, REMINDER_TIME } from '@capazo/core/notifications';
import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchRow } from '@/components/ui';
import { usePreferenceChange } from '@/hooks/usePreferenceChange';
import { selectUser, useAppSelector } from '@/store';

import { LOOKS } from './looks';
import { PermissionNotice } from './PermissionNotice';
import { usePushPermission } from './usePushPermission';

const TYPES = ['saving', 'streak', 'scanReady'] as const;

/** A denial shows as off without changing the preference, which the user's other devices share. */
export function NotificationSwitches() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const change = usePreferenceChange();
  const { permission, ask } = usePushPermission();
  if (!user) return null;

  const isOn = user.notifyEnabled && permission !== 'denied';
  const switchAll = (notifyEnabled: boolean) => {
    if (notifyEnabled !== user.notifyEnabled) change({ notifyEnabled });
    if (notifyEnabled) ask();
  };
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('notifications.allow')}
          value={isOn}
          onChange={switchAll}
        />
      </ListGroup>
      {user.notifyEnabled && <PermissionNotice permission={permission} ask={ask} />}
      <ListGroup>
        {TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...LOOKS[type]}
            title={t(`notifications.${type}.topic`)}
            subtitle={t(`notifications.${type}.hint`, { time: REMINDER_TIME })}
            value={isOn && user[PREFERENCE_OF[type]]}
            disabled={!isOn}
            onChange={(value) => change({ [PREFERENCE_OF[type]]: value })}
          />
        ))}
      </ListGroup>
    </>
  );
}
