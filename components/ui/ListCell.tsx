import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can shrink. On the web a layout event comes late,
 * to the handler of the row that the cell held before, and FlashList throws if that row is gone.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
