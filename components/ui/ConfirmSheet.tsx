import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/scales';
import type { Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Sheet } from './Sheet';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  confirm: ButtonProps;
  /** In place of Cancel. */
  decline?: ButtonProps;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be taken back. */
export function ConfirmSheet({
  icon,
  tone = 'danger',
  message,
  confirm,
  decline,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const header = (
    <Stack gap="md" align="center" style={styles.header}>
      <IconBox icon={icon} tone={tone} size={64} />
      <Text variant="subtitle" role="heading" align="center">
        {sheet.title}
      </Text>
    </Stack>
  );
  const footer = (
    <Inline gap="gap" wrap>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={sheet.onClose}
        {...decline}
        style={styles.action}
      />
      <Button
        variant={tone === 'danger' ? 'danger' : 'primary'}
        {...confirm}
        style={styles.action}
      />
    </Inline>
  );
  return (
    <Sheet {...sheet} header={header} footer={footer}>
      <Text align="center">{message}</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.lg },
  action: { flexGrow: 1, minWidth: '40%' },
});
