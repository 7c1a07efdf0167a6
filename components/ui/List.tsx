import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { ListCell } from './ListCell';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** Otherwise the list scrolls to hold its first row still, and hides whatever arrives above it. */
const FREE_SCROLL = { disabled: true };

/** A list that draws only the rows in view. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={FREE_SCROLL}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
