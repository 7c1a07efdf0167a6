import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Stack, Text } from '@/components/ui';

import { LineAxes } from './LineAxes';
import { CHART_HEIGHT, layOutLines, type LineData } from './lineLayout';
import { LinePlot } from './LinePlot';
import { useChartTouch } from './useChartTouch';
import { useWidth } from './useWidth';

export interface Reading {
  value: string;
  caption: string;
}

interface LineChartProps<Datum> extends LineData<Datum> {
  /** The chart in words. */
  label: string;
  /** Shown above the chart, clear of the finger, for the point being touched or for none. */
  read: (touched: Datum | undefined) => Reading;
  onOpen: (datum: Datum) => void;
}

export function LineChart<Datum>({ label, read, onOpen, ...data }: LineChartProps<Datum>) {
  const { width, onLayout } = useWidth();
  const layout = layOutLines(data, width);
  const { gesture, touched } = useChartTouch(layout.marks, layout.markAt, (mark) =>
    onOpen(mark.datum),
  );
  const { value, caption } = read(touched?.datum);
  return (
    <Stack gap="sm" onLayout={onLayout}>
      <Stack>
        <Text variant="headline" figures numberOfLines={1} color={touched ? 'accent' : 'heading'}>
          {value}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      </Stack>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={label} style={styles.frame}>
          {width > 0 && (
            <>
              <LineAxes width={width} layout={layout} />
              <LinePlot
                key={label}
                width={width}
                layout={layout}
                touched={touched}
                shaded={data.fromZero}
              />
            </>
          )}
        </View>
      </GestureDetector>
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT, cursor: 'pointer' } });
