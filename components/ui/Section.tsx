import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/scales';

import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Grey capitals, for groups of settings. */
  quiet?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, quiet, action, children }: SectionProps) {
  return (
    <Stack gap={action ? 'xs' : 'gap'} style={!action && styles.apart}>
      <Inline justify="space-between">
        <Text variant={quiet ? 'section' : 'heading'} role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Inline>
      <Stack gap="gap">{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.sm }, title: { flexShrink: 1 } });
