import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FieldError, Icon, Stack, Text, Touchable } from '@/components/ui';
import { layout, space } from '@/constants/scales';

interface ConsentProps {
  given: boolean;
  onChange: (given: boolean) => void;
  onReadNotice: () => void;
  error?: string;
}

const BOX = 26;

export function Consent({ given, onChange, onReadNotice, error }: ConsentProps) {
  const { t } = useTranslation();
  const idleColor = error ? 'danger' : 'muted';
  return (
    <Stack>
      <Touchable
        role="checkbox"
        aria-checked={given}
        label={t('account.create.consent')}
        onPress={() => onChange(!given)}
        style={styles.choice}
      >
        <Icon
          name={given ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={given ? 'accent' : idleColor}
          size={BOX}
        />
        <Text variant="small" style={styles.words}>
          {t('account.create.consent')}
        </Text>
      </Touchable>
      <Stack align="flex-start" style={styles.beneath}>
        {!!error && <FieldError error={error} />}
        <Button
          compact
          variant="ghost"
          label={t('account.create.notice')}
          onPress={onReadNotice}
          style={styles.link}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: layout.target, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
  beneath: { paddingLeft: BOX + space.gap },
  link: { paddingHorizontal: 0, marginBottom: -space.sm },
});
