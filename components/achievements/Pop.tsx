import type { ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const styles = css.create({
  popping: {
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ scale: 0.4 }, { rotate: '-16deg' }] },
      '55%': { opacity: 1, transform: [{ scale: 1.12 }, { rotate: '5deg' }] },
      to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
    }),
    animationDuration: 520,
    animationTimingFunction: 'ease-out',
  },
});

/** Springs into place when first shown. */
export function Pop({ children }: { children: ReactNode }) {
  const still = useReducedMotion();
  return <Animated.View style={!still && styles.popping}>{children}</Animated.View>;
}
