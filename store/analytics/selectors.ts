import type { RootState } from '../reducer';
import { selectPurchases } from '../selectors/records';
import { selectConnection, selectHistoryComplete, selectHistoryLoading } from '../selectors/status';

/**
 * Whether there is anything to work figures from. Part of a history would give wrong ones, so
 * they wait for the rest while it is on its way.
 */
export function selectPurchasesStatus(state: RootState): 'loading' | 'none' | 'some' {
  const isArriving = !selectHistoryComplete(state) && selectConnection(state) === 'online';
  if (selectHistoryLoading(state) || isArriving) return 'loading';
  return selectPurchases(state).length > 0 ? 'some' : 'none';
}
