import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';

/** Leaves the paper's heading in view above its first line. */
const HEADING_ROOM = 56;

/** Whether the photo is docked. Docking brings the lines up beside it, if they are further down. */
export function useDocking<Item>(list: RefObject<FlashListRef<Item> | null>) {
  const [docked, setDocked] = useState(false);
  useEffect(() => {
    if (!docked || !list.current?.props.data?.length) return;
    const offset = list.current.getFirstItemOffset() - HEADING_ROOM;
    if (list.current.getAbsoluteLastScrollOffset() < offset) {
      list.current.scrollToOffset({ offset, animated: false });
    }
  }, [docked, list]);
  return [docked, setDocked] as const;
}
