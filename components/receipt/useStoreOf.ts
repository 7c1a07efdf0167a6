import type { Receipt, Store } from '@capazo/core/entities';

import { useAppSelector } from '@/store';
import { selectStore } from '@/store/history/selectors';

export const useStoreOf = (receipt: Receipt | undefined): Store | undefined =>
  useAppSelector((state) => selectStore(state, receipt?.storeId));
