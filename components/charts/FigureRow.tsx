import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline, Stack, Text, Touchable } from '@/components/ui';
import { layout } from '@/constants/scales';

interface FigureRowProps {
  leading?: ReactNode;
  title: string;
  caption: string;
  figure: ReactNode;
  onPress: () => void;
}

/** A row of a ChartCard that ends in a figure, and opens what is behind it. */
export function FigureRow({ leading, title, caption, figure, onPress }: FigureRowProps) {
  return (
    <Touchable label={null} onPress={onPress}>
      <Inline gap="gap" style={styles.row}>
        {leading}
        <Stack grow>
          <Text color="heading" weight="medium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{caption}</Text>
        </Stack>
        {figure}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: layout.target } });
