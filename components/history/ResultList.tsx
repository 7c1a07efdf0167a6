import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { List, showErrorToast, type ListProps } from '@/components/ui';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useRequest } from '@/hooks/useRequest';
import { syncNow, useAppDispatch } from '@/store';

/** A phone's default. The web's is twice that, and every row drawn is redrawn on each keystroke. */
const DRAW_DISTANCE = 250;

interface ResultListProps<Item> extends ListProps<Item> {
  /** What the rows answer. The list returns to its top when this changes. */
  question: unknown;
}

/** History's list of receipts or of products. Pulling it down syncs. */
export function ResultList<Item>({ question, ...props }: ResultListProps<Item>) {
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomClearance();
  const refresh = useRequest(() => dispatch(syncNow()), showErrorToast);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [question]);

  return (
    <List
      ref={list}
      drawDistance={useAfterPaint(DRAW_DISTANCE) ?? 0}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      refreshing={refresh.busy}
      onRefresh={() => refresh.send()}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}
