import type { Minor } from '@capazo/core/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline, Money, ProgressBar, Stack, Text, Touchable } from '@/components/ui';
import { layout } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';

interface ShareRowProps {
  leading: ReactNode;
  name: string;
  amount: Minor;
  currency: string;
  /** From 0 to 1. */
  share: number;
  /** The share that fills the bar: that of the largest row, so that the rest can be told apart. */
  fullShare?: number;
  swatch: string;
  onPress: () => void;
}

/** A share too small to round to 1% shows a decimal. */
const SMALL_SHARE = 0.01;

/** One bar of a horizontal bar chart, with its name and its figures. */
export function ShareRow({
  leading,
  name,
  share,
  fullShare,
  swatch,
  onPress,
  ...money
}: ShareRowProps) {
  const format = useFormat();
  const percent = format.percent(share, share < SMALL_SHARE ? 1 : 0);
  return (
    <Touchable label={null} onPress={onPress}>
      <Inline gap="gap" style={styles.row}>
        {leading}
        <Stack grow gap="xxs">
          <Inline align="baseline">
            <Text color="heading" weight="medium" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Money {...money} />
          </Inline>
          <Inline>
            <Stack grow>
              <ProgressBar share={share / (fullShare || 1)} swatch={swatch} height={6} />
            </Stack>
            <Text variant="caption" figures align="right" style={styles.percent}>
              {percent}
            </Text>
          </Inline>
        </Stack>
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.target },
  name: { flex: 1 },
  percent: { minWidth: 36 },
});
