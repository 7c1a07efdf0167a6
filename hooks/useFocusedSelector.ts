import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useAppStore, type RootState } from '@/store';

/**
 * As `useAppSelector`, but a screen that is mounted behind another sleeps through changes, and
 * catches up when it is shown again. The selector must give the same value for the same state.
 */
export function useFocusedSelector<Value>(select: (state: RootState) => Value): Value {
  const store = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
