import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Divider, Stack, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/scales';

import { useEntrance } from './useEntrance';

const BAR_WIDTH = 36;
const TALLEST = 128;
/** What is left of a bar with nothing, or less than nothing, to show. */
const STUB = 3;

interface ColumnProps {
  /** From 0 to 1, of the tallest bar. */
  length: number;
  color: string;
  value: string;
  name: string;
  /** Stands between the bar and its name. */
  emblem: ReactNode;
  onPress: () => void;
}

/** One bar of an upright bar chart, with its value above and its name beneath. */
export function Column({ length, color, value, name, emblem, onPress }: ColumnProps) {
  const height = Math.max(STUB, length * TALLEST);
  const progress = useEntrance();
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: TALLEST - progress.get() * height }],
  }));
  return (
    <Touchable label={null} onPress={onPress} style={styles.column}>
      <View style={styles.well}>
        <Animated.View style={[styles.bar, rising]}>
          <Text variant="caption" weight="bold" color="heading" figures numberOfLines={1}>
            {value}
          </Text>
          <Svg width={BAR_WIDTH} height={TALLEST}>
            <Rect width={BAR_WIDTH} height={height + radius.sm} rx={radius.sm} fill={color} />
          </Svg>
        </Animated.View>
      </View>
      <Divider />
      <Stack gap="xs" align="center" style={styles.foot}>
        {emblem}
        <Text
          variant="caption"
          color="body"
          align="center"
          numberOfLines={name.includes(' ') ? 2 : 1}
        >
          {name}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  well: { overflow: 'hidden' },
  bar: { alignItems: 'center', gap: space.xs },
  foot: { paddingTop: space.sm },
});
