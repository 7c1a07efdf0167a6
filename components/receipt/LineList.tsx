import type { UnfiledLine } from '@capazo/core/receipts';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import { ListCell } from '@/components/ui';
import { space } from '@/constants/scales';

const keyOf = (line: UnfiledLine) => line.id;

/** Otherwise a notice that appears above the lines is scrolled out of sight to keep them still. */
const FREE_SCROLL = { disabled: true };

/** A screen made of a receipt's lines, of which there may be a thousand. */
export function LineList<Item extends UnfiledLine>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={FREE_SCROLL}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
});
