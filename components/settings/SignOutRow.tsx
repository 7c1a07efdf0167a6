import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, showErrorToast } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { selectHasUnsentWork, signOut, useAppDispatch, useAppSelector } from '@/store';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnsentWork = useAppSelector(selectHasUnsentWork);
  const [asking, setAsking] = useState(false);
  const { send, busy } = useRequest(() => dispatch(signOut()), showErrorToast);

  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut.title')}
        onPress={hasUnsentWork ? () => setAsking(true) : send}
      />
      {asking && (
        <ConfirmSheet
          icon="cloud-alert-outline"
          title={t('settings.signOut.unsent')}
          message={t('settings.signOut.unsentHint')}
          confirm={{ label: t('settings.signOut.anyway'), busy, onPress: send }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
