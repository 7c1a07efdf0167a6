import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { MEDAL_PAINTS } from '@/constants/medals';

const { gold, tomato, leaf, grape, orange } = MEDAL_PAINTS;
const COLORS = [gold, tomato, leaf, grape, orange];
const COUNT = 15;

const PIECES = Array.from({ length: COUNT }, (_, index) => {
  const angle = (index / COUNT) * 2 * Math.PI;
  const at = (reach: number, fall: number, spin: number) => [
    { translateX: Math.round(Math.cos(angle) * reach) },
    { translateY: Math.round(Math.sin(angle) * reach + fall) },
    { rotate: `${index * 40 + spin}deg` },
  ];
  const reach = 38 + (index % 3) * 11;
  return {
    backgroundColor: COLORS[index % COLORS.length],
    animationName: css.keyframes({
      from: { opacity: 1, transform: at(0, 0, 0) },
      '50%': { opacity: 1, transform: at(reach, 0, 180) },
      to: { opacity: 0, transform: at(reach + 6, 14, 260) },
    }),
    animationDuration: 1100,
    animationDelay: 150,
    animationTimingFunction: 'ease-out' as const,
  };
});

/** One burst from the middle of its parent. */
export function Confetti({ scale = 1 }: { scale?: number }) {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[styles.origin, { transform: [{ scale }] }]}>
      {PIECES.map((flight, index) => (
        <Animated.View key={index} style={[styles.piece, flight]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%' },
  piece: { position: 'absolute', width: 8, height: 4, borderRadius: 2, opacity: 0 },
});
