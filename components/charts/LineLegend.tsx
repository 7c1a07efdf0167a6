import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Inline, Text } from '@/components/ui';
import { space } from '@/constants/scales';

import type { Series } from './lineLayout';

const DASHES = [undefined, [6, 6], [0.1, 5], [8, 5, 0.1, 5]];
const SAMPLE = { width: 22, height: 4 };

/** Gives a line its own dashes where an earlier line has its colour. */
export const withDashes = <Coloured extends { color: string }>(lines: readonly Coloured[]) =>
  lines.map((line, index) => {
    const earlier = lines.slice(0, index).filter(({ color }) => color === line.color).length;
    return { ...line, dash: DASHES[earlier % DASHES.length] };
  });

export function LineLegend({
  series,
}: {
  series: readonly (Series<unknown> & { name: string })[];
}) {
  const inset = SAMPLE.height / 2;
  const ends = { x1: inset, x2: SAMPLE.width - inset, y1: inset, y2: inset };
  return (
    <Inline wrap gap="gap" style={styles.legend}>
      {series.map(({ key, name, color, dash }) => (
        <Inline key={key} gap="xs" style={styles.entry}>
          <Svg {...SAMPLE}>
            <Line
              {...ends}
              stroke={color}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray={dash}
            />
          </Svg>
          <Text variant="caption" color="body" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: space.xs },
  entry: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});
