import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { space } from '@/constants/scales';

/**
 * On the web a layout event comes late, to the handler of the row that the cell held before, and
 * FlashList throws if that row is gone.
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/** The `renderScrollComponent` of a list that holds a field. */
export const aboveKeyboard = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView {...props} bottomOffset={space.xxl} />
);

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
