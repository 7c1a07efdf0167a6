import { View, type ViewProps } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { radius, space } from '@/constants/scales';
import { themedStyles, useTheme } from '@/hooks/useTheme';

const TEETH = 20;
const TOOTH = 10;
const SHADOW = 3;
const TORN_EDGE = `M0 0${` l1 ${TOOTH - 1} l1 ${1 - TOOTH}`.repeat(TEETH)}`;

/** A dashed border on one side only is not drawn on iOS. */
export function Perforation() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.outline} strokeDasharray="4 4" />
    </Svg>
  );
}

/** The till roll comes in three parts, so that a list can draw only the lines in view. */
export function PaperHead({ children }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.paper, styles.head]}>
      {children}
      <Perforation />
    </View>
  );
}

export function PaperStrip({ children, style }: ViewProps) {
  return (
    <View testID="receipt-line" style={[useStyles().paper, style]}>
      {children}
    </View>
  );
}

export function PaperFoot({ children }: ViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.paper, styles.foot]}>{children}</View>
      <Svg
        aria-hidden
        width="100%"
        height={TOOTH + SHADOW}
        viewBox={`0 0 ${TEETH * 2} ${TOOTH + SHADOW}`}
        preserveAspectRatio="none"
      >
        <Path
          d={TORN_EDGE}
          fill={colors.scrim}
          opacity={0.15}
          transform={`translate(0 ${SHADOW})`}
        />
        <Path
          d={TORN_EDGE}
          fill={colors.paper}
          stroke={colors.outline}
          strokeOpacity={0.8}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  paper: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  head: {
    gap: space.gap,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  foot: { gap: space.gap, paddingTop: space.sm, paddingBottom: space.md },
}));
