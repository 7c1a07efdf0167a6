import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { radius } from '@/constants/scales';
import { useTheme } from '@/hooks/useTheme';

const GROW_MS = 500;

const growing = css.keyframes({
  from: { transform: [{ translateX: '-100%' }] },
  to: { transform: [{ translateX: '0%' }] },
});

/** A horizontal bar that grows to `length`, from 0 to 1. The text beside it gives the figure. */
export function Bar({ length, swatch }: { length: number; swatch: string }) {
  const { colors } = useTheme();
  const still = useReducedMotion();
  return (
    <View style={[styles.bar, styles.track, { backgroundColor: colors.fill }]}>
      {length > 0 && (
        <Animated.View
          style={[
            styles.bar,
            { width: `${length * 100}%`, backgroundColor: swatch },
            !still && {
              animationName: growing,
              animationDuration: GROW_MS,
              animationTimingFunction: 'ease-out',
              transitionProperty: 'width',
              transitionDuration: GROW_MS,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 8, borderRadius: radius.pill },
  track: { flex: 1, overflow: 'hidden' },
});
