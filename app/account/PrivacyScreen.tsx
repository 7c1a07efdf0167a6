import { useTranslation } from 'react-i18next';

import { Card, IconBox, Inline, Notice, Screen, Stack, Text } from '@/components/ui';

const TOPICS = [
  ['who', 'server-outline'],
  ['kept', 'receipt-text-outline'],
  ['use', 'chart-box-outline'],
  ['crashes', 'bug-outline'],
  ['rights', 'scale-balance'],
  ['deletion', 'trash-can-outline'],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Notice tone="success" icon="shield-check-outline" message={t('privacy.summary')} />
      {TOPICS.map(([topic, icon]) => (
        // Nothing else here takes focus, and a keyboard needs some way to scroll.
        <Card key={topic} tabIndex={0}>
          <Inline gap="gap">
            <IconBox icon={icon} tone="accent" />
            <Stack grow>
              <Text variant="strong" role="heading">
                {t(`privacy.topics.${topic}.title`)}
              </Text>
            </Stack>
          </Inline>
          <Text variant="small">{t(`privacy.topics.${topic}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
