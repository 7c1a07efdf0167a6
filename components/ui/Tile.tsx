import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Card, TouchableCard } from './Card';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Stack } from './Stack';
import { Text } from './Text';

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One figure with its name. Two stand side by side in an `Inline` with `align="stretch"`. */
export function Tile({ icon, tone, label, value, onPress, style }: TileProps) {
  const content = (
    <>
      <IconBox icon={icon} tone={tone} />
      <Stack gap="xxs">
        <Text variant="caption">{label}</Text>
        <Text variant="heading">{value}</Text>
      </Stack>
    </>
  );
  return onPress ? (
    <TouchableCard
      large
      label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {content}
    </TouchableCard>
  ) : (
    <Card large style={[styles.tile, style]}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 0, justifyContent: 'space-between' },
});
