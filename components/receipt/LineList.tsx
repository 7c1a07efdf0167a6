import type { UnfiledLine } from '@capazo/core/receipts';
import { StyleSheet } from 'react-native';

import { List, type ListProps } from '@/components/ui';
import { space } from '@/constants/scales';
import { useAfterPaint } from '@/hooks/useAfterPaint';

const keyOf = (line: UnfiledLine) => line.id;

/** Enough for the whole of a usual receipt, so that no fling shows a gap in the paper. */
const DRAW_DISTANCE = 1200;

/** A screen made of a receipt's lines, of which there may be a thousand. */
export function LineList<Item extends UnfiledLine>(props: ListProps<Item>) {
  return (
    <List
      keyExtractor={keyOf}
      drawDistance={useAfterPaint(DRAW_DISTANCE) ?? 0}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
});
