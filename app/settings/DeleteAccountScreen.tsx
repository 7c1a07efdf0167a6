import { LOCALES } from '@capazo/core/money';
import { foldWords } from '@capazo/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NeedsConnection } from '@/components/account/NeedsConnection';
import { Submit } from '@/components/account/Submit';
import { ExportRow } from '@/components/settings/ExportRow';
import { Card, Field, IconBox, Inline, ListGroup, Screen, Stack, Text } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { deleteAccount, useAppDispatch } from '@/store';

const CONSEQUENCES = [
  ['receipts', 'receipt-text-remove-outline'],
  ['devices', 'cellphone-remove'],
  ['rewards', 'trophy-broken'],
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const { send, busy, error } = useRequest(() => dispatch(deleteAccount()));
  const confirmed = LOCALES.some(
    (lng) => foldWords(typed) === foldWords(t('settings.delete.word', { lng })),
  );

  return (
    <Screen title={t('settings.delete.title')}>
      <NeedsConnection message={t('settings.delete.offline')} />
      <Card>
        <Text variant="heading" role="heading">
          {t('settings.delete.heading')}
        </Text>
        {CONSEQUENCES.map(([consequence, icon]) => (
          <Inline key={consequence} gap="gap">
            <IconBox icon={icon} tone="danger" />
            <Stack grow>
              <Text variant="small">{t(`settings.delete.${consequence}`)}</Text>
            </Stack>
          </Inline>
        ))}
      </Card>
      <ListGroup>
        <ExportRow />
      </ListGroup>
      <Field
        label={t('settings.delete.prompt', { word: t('settings.delete.word') })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
      />
      <Submit
        form={{ submit: send, busy, error }}
        variant="danger"
        label={t('settings.delete.confirm')}
        disabled={!confirmed}
      />
    </Screen>
  );
}
