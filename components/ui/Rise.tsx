import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const STAGGER_MS = 50;
const STAGGERED_ROWS = 6;

const rising = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 16 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

/** Fades in and rises when first shown. `order` staggers the first few of a group. */
export function Rise({ order = 0, style, ...props }: ViewProps & { order?: number }) {
  const still = useReducedMotion();
  return (
    <Animated.View
      {...props}
      style={[
        style,
        !still && {
          animationName: rising,
          animationDuration: 320,
          animationDelay: Math.min(order, STAGGERED_ROWS) * STAGGER_MS,
          animationFillMode: 'backwards',
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
