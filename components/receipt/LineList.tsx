import type { UnfiledLine } from '@capazo/core/receipts';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import { ListCell } from '@/components/ui';
import { space } from '@/constants/scales';
import { useAfterPaint } from '@/hooks/useAfterPaint';

const keyOf = (line: UnfiledLine) => line.id;

/** Otherwise a notice that appears above the lines is scrolled out of sight to keep them still. */
const FREE_SCROLL = { disabled: true };

const FIRST_SCREEN = { initialDrawBatchSize: 10 };

/** Enough for the whole of a usual receipt, so that no fling shows a gap in the paper. */
const DRAW_DISTANCE = 1200;

/** A screen made of a receipt's lines, of which there may be a thousand. */
export function LineList<Item extends UnfiledLine>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      overrideProps={FIRST_SCREEN}
      drawDistance={useAfterPaint(DRAW_DISTANCE) ?? 0}
      maintainVisibleContentPosition={FREE_SCROLL}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
});
