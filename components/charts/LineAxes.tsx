import { Fragment } from 'react';
import Svg, { Line, Text } from 'react-native-svg';

import { space } from '@/constants/scales';
import { figureFonts } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { CHART_HEIGHT, TICK_FONT_SIZE, type Tick } from './lineLayout';

interface LineAxesProps {
  width: number;
  layout: { xTicks: Tick[]; yTicks: Tick[]; axisWidth: number; guide?: number };
}

/** A line chart's grid and labels. */
export function LineAxes({ width, layout }: LineAxesProps) {
  const { xTicks, yTicks, axisWidth, guide } = layout;
  const across = (y: number) => ({ x1: axisWidth + space.sm, x2: width, y1: y, y2: y });
  const { colors } = useTheme();
  const type = { fontFamily: figureFonts.medium, fontSize: TICK_FONT_SIZE, fill: colors.muted };
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {yTicks.map(({ at, label }) => (
        <Fragment key={at}>
          <Line {...across(at)} stroke={colors.border} />
          <Text {...type} y={at + space.xs}>
            {label}
          </Text>
        </Fragment>
      ))}
      {guide !== undefined && (
        <Line {...across(guide)} stroke={colors.muted} strokeDasharray={[4, 4]} />
      )}
      {xTicks.map(({ at, label }) => (
        <Text key={at} {...type} x={at} y={CHART_HEIGHT - space.sm} textAnchor="middle">
          {label}
        </Text>
      ))}
    </Svg>
  );
}
