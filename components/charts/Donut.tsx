import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { space } from '@/constants/scales';
import { useTheme } from '@/hooks/useTheme';

import { useChartTouch, type Spot } from './useChartTouch';
import { useEntrance } from './useEntrance';

const INNER = 72;
const OUTER = 108;
/** How far a touched segment stands out. */
const LIFT = 6;
const CENTRE = OUTER + LIFT;
const SIZE = 2 * CENTRE;
const MIDDLE = (INNER + OUTER) / 2;
const TURN = 2 * Math.PI;
const GAP_ANGLE = 0.02;
/** The least of the ring that a segment takes, so that the smallest can be seen and hit. */
const LEAST_SHARE = 0.012;

interface Slice {
  key: string;
  /** From 0 to 1. A slice with none is not drawn. */
  share: number;
  color: string;
}

interface DonutProps<Part extends Slice> {
  slices: readonly Part[];
  /** The chart in words. */
  label: string;
  /** What stands in the hole, given the slice being touched. */
  renderCentre: (touched: Part | undefined) => ReactNode;
  onOpen: (slice: Part) => void;
}

const outline = arc().cornerRadius(5);

function segmentAt(segments: readonly PieArcDatum<unknown>[], { x, y }: Spot): number {
  const distance = Math.hypot(x - CENTRE, y - CENTRE);
  if (distance < INNER - space.sm || distance > OUTER + space.md) return -1;
  const angle = (Math.atan2(x - CENTRE, CENTRE - y) + TURN) % TURN;
  return segments.findIndex((segment) => angle <= segment.endAngle);
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring in the card's colour that draws back clockwise, uncovering the segments. */
function Sweep() {
  const progress = useEntrance();
  const length = TURN * MIDDLE;
  const drawnBack = useAnimatedProps(() => ({
    strokeDashoffset: (2 - progress.get()) * length,
    strokeWidth: progress.get() < 1 ? OUTER - INNER + 2 * LIFT : 0,
  }));
  return (
    <AnimatedCircle
      r={MIDDLE}
      fill="none"
      stroke={useTheme().colors.card}
      strokeDasharray={[length, length]}
      transform="rotate(-90)"
      animatedProps={drawnBack}
    />
  );
}

export function Donut<Part extends Slice>({
  slices,
  label,
  renderCentre,
  onOpen,
}: DonutProps<Part>) {
  const { colors } = useTheme();
  const segments = pie<Part>()
    .sort(null)
    .padAngle(GAP_ANGLE)
    .value((slice) => Math.max(slice.share, LEAST_SHARE))(
    slices.filter((slice) => slice.share > 0),
  );
  const { gesture, touched } = useChartTouch(
    segments,
    (spot) => segmentAt(segments, spot),
    (segment) => onOpen(segment.data),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-CENTRE} ${-CENTRE} ${SIZE} ${SIZE}`}>
          {segments.length === 0 && (
            <Circle r={MIDDLE} fill="none" stroke={colors.fill} strokeWidth={OUTER - INNER} />
          )}
          {segments.map((segment) => {
            const outerRadius = segment === touched ? OUTER + LIFT : OUTER;
            return (
              <Path
                key={segment.data.key}
                d={outline({ ...segment, innerRadius: INNER, outerRadius }) ?? ''}
                fill={segment.data.color}
                opacity={touched && segment !== touched ? 0.35 : 1}
              />
            );
          })}
          <Sweep key={label} />
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.hole]}>{renderCentre(touched?.data)}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignSelf: 'center', cursor: 'pointer' },
  hole: {
    padding: CENTRE - INNER + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
