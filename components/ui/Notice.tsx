import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/scales';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'lightbulb-on-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** A tinted message in the flow of a screen. Warnings and errors are announced. */
export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  const { colors } = useTheme();
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <Inline
      role={isAlert ? 'alert' : undefined}
      gap="gap"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? ICONS[tone]} color={tone} size={20} />
      <Stack grow gap="xs">
        {!!title && (
          <Text variant="small" weight="bold" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" color={tone}>
          {message}
        </Text>
        {children}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingVertical: space.gap, borderRadius: radius.lg },
});
