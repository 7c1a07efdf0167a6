import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, Sheet, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useRequest } from '@/hooks/useRequest';
import { selectServerAddress, setServerAddress, useAppDispatch, useAppSelector } from '@/store';

function ServerSheet({ address, onClose }: { address: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { errorText } = useMessages();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(address);
  const { send, busy, error } = useRequest(() => dispatch(setServerAddress(typed)).then(onClose));
  return (
    <Sheet
      title={t('account.server.title')}
      onClose={onClose}
      footer={<Button label={t('account.server.connect')} busy={busy} onPress={send} />}
    >
      <Text variant="small">{t('account.server.hint')}</Text>
      <Field
        label={t('account.server.address')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => send()}
        error={error ? errorText(error) : undefined}
      />
    </Sheet>
  );
}

/** Shows which server the phone signs in to, and lets the user name another. */
export function ServerChoice() {
  const { t } = useTranslation();
  const address = useAppSelector(selectServerAddress);
  const [open, setOpen] = useState(false);
  const host = address?.replace(/^https?:\/\//, '');
  return (
    <>
      <Button
        compact={!!host}
        variant={host ? 'ghost' : 'primary'}
        icon="server-outline"
        label={host ? t('account.server.current', { address: host }) : t('account.server.choose')}
        onPress={() => setOpen(true)}
      />
      {open && <ServerSheet address={address ?? ''} onClose={() => setOpen(false)} />}
    </>
  );
}
