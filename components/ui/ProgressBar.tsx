import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { radius } from '@/constants/scales';
import { useTheme } from '@/hooks/useTheme';

const FILL_MS = 500;

const filling = css.keyframes({ from: { width: '0%' } });

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  /** Leave out where the text beside the bar already gives the figure. */
  label?: string;
  swatch?: string;
  height?: number;
}

export function ProgressBar({ share, label, swatch, height = 8 }: ProgressBarProps) {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  const bar = { height, borderRadius: radius.pill };
  return (
    <View
      accessible={!!label}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.border, overflow: 'hidden' }]}
    >
      <Animated.View
        style={[
          bar,
          { width: `${percent}%`, backgroundColor: swatch ?? colors.accentFill },
          share > 0 && { minWidth: height },
          !still && { animationName: filling, animationDuration: FILL_MS },
          !still && { transitionProperty: 'width', transitionDuration: FILL_MS },
        ]}
      />
    </View>
  );
}
