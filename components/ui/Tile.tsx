import { StyleSheet } from 'react-native';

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
}

/** One figure with its name. Two stand side by side in an `Inline` with `align="stretch"`. */
export function Tile({ icon, tone, label, value, onPress }: TileProps) {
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
    <TouchableCard large label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
      {content}
    </TouchableCard>
  ) : (
    <Card large style={styles.tile}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, justifyContent: 'space-between' } });
