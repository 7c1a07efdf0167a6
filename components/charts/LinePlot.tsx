import { area, curveMonotoneX, line as trace } from 'd3-shape';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { CHART_HEIGHT, type LineLayout, type Series } from './lineLayout';
import type { Spot } from './useChartTouch';
import { useEntrance } from './useEntrance';

/** With more dots than this they would hide the lines, so only each line's last is drawn. */
const MOST_DOTS = 45;

const curve = trace<Spot>(
  ({ x }) => x,
  ({ y }) => y,
).curve(curveMonotoneX);

function Shade({ line, zero }: { line: Series<unknown>; zero: number }) {
  const id = useId();
  const shape = area<Spot>(
    ({ x }) => x,
    zero,
    ({ y }) => y,
  ).curve(curveMonotoneX);
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={line.color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={line.color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={shape(line.points) ?? ''} fill={`url(#${id})`} />
    </>
  );
}

function Stroke({ line, crowded }: { line: Series<unknown>; crowded: boolean }) {
  const { colors } = useTheme();
  const dots = line.points.filter(({ datum }) => datum !== undefined).slice(crowded ? -1 : 0);
  return (
    <>
      <Path
        d={curve(line.points) ?? ''}
        fill="none"
        stroke={line.color}
        strokeWidth={crowded ? 2 : 2.5}
        strokeDasharray={line.dash}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dots.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4.5}
          fill={line.color}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}

interface LinePlotProps<Datum> {
  width: number;
  layout: LineLayout<Datum>;
  touched: LineLayout<Datum>['marks'][number] | undefined;
  shaded?: boolean;
}

/** The lines themselves, which are drawn in from the left. */
export function LinePlot<Datum>({ width, layout, touched, shaded }: LinePlotProps<Datum>) {
  const { colors } = useTheme();
  const progress = useEntrance();
  const drawing = useAnimatedStyle(() => ({ width: progress.get() * width }));
  return (
    <Animated.View style={[styles.plot, drawing]}>
      <Svg width={width} height={CHART_HEIGHT}>
        {layout.lines.map((line) => (
          <G key={line.key} opacity={touched && touched.line !== line ? 0.2 : 1}>
            {shaded && <Shade line={line} zero={layout.zero} />}
            <Stroke line={line} crowded={layout.marks.length > MOST_DOTS} />
          </G>
        ))}
        {touched && (
          <G transform={`translate(${touched.x} 0)`} stroke={touched.line.color}>
            <Line y1={layout.top} y2={layout.bottom} strokeDasharray={[3, 3]} />
            <Circle cy={touched.y} r={6} fill={colors.card} strokeWidth={3} />
          </G>
        )}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
});
