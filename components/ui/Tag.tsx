import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/scales';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

/** A small tinted word that states a fact, such as a receipt's state. It is not a control. */
export function Tag({ label, tone, icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { colors } = useTheme();
  const ink = tone ?? 'body';
  return (
    <Inline
      gap="xs"
      style={[styles.tag, { backgroundColor: colors[tone ? (`${tone}Tint` as const) : 'fill'] }]}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" weight="bold" color={ink} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
