import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { Stack } from '@/components/ui';
import { MEDAL_PAINTS } from '@/constants/medals';
import { brand } from '@/constants/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 47;
const THICKNESS = 6;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SWEEP = { duration: 900, easing: Easing.out(Easing.cubic) };

interface ProgressRingProps {
  /** From 0 to 1. */
  share: number;
  size: number;
  label: string;
  children: ReactNode;
}

/** A ring for the hero card, which sweeps round to its share. */
export function ProgressRing({ share, size, label, children }: ProgressRingProps) {
  const swept = useSharedValue(0);
  useEffect(() => swept.set(withTiming(share, SWEEP)), [share, swept]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - swept.get()) }));
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.floor(share * 100)}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg viewBox="-50 -50 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle r={RADIUS - THICKNESS} fill={brand.shade} />
        <G fill="none" strokeWidth={THICKNESS} transform="rotate(-90)">
          <Circle r={RADIUS} stroke={brand.strawLight} strokeOpacity={0.28} />
          <AnimatedCircle
            r={RADIUS}
            stroke={MEDAL_PAINTS.gold}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arc}
          />
        </G>
      </Svg>
      {children}
    </Stack>
  );
}
