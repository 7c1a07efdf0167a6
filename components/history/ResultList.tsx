import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { ListCell, showErrorToast } from '@/components/ui';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useRequest } from '@/hooks/useRequest';
import { syncNow, useAppDispatch } from '@/store';

/** Otherwise the list follows a row of the last results to wherever it stands in the new ones. */
const FREE_SCROLL = { disabled: true };

/** A phone's default. The web's is twice that, and every row drawn is redrawn on each keystroke. */
const DRAW_DISTANCE = 250;

const FIRST_SCREEN = { initialDrawBatchSize: 8 };

interface ResultListProps<Item> extends FlashListProps<Item> {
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
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  return (
    <FlashList
      ref={list}
      CellRendererComponent={ListCell}
      overrideProps={FIRST_SCREEN}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FREE_SCROLL}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshing={refresh.busy}
      onRefresh={() => refresh.send()}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}
