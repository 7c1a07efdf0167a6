import type { Receipt } from '@capazo/core/entities';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a confirmed receipt to be read, and any other where it can be finished. */
export function useOpenReceipt(): (receipt: Receipt) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id, state }) => {
      // The second tap of a double tap finds this screen already covered.
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.push(state === 'confirmed' ? 'Receipt' : 'Review', { id }));
    },
    [navigation],
  );
}
