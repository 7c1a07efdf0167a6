import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const ENTRANCE = { duration: 600, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 as a chart is first drawn. With reduced motion it jumps there. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ENTRANCE)), [progress]);
  return progress;
}
