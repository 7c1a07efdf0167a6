import type { Receipt } from '@capazo/core/entities';
import { blankDraft, draftOf, draftSchema, type Draft } from '@capazo/core/review';
import { useMemo, useRef, useState } from 'react';

import { useStoreOf } from '@/components/receipt/useStoreOf';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import {
  clearDraft,
  saveDraft,
  selectCurrency,
  selectDraft,
  useAppSelector,
  useAppStore,
} from '@/store';

/** Stands for the id of a receipt that is being entered by hand, until it is saved. */
export const NEW_RECEIPT = 'new';

export type DraftChange = Partial<Draft> | ((draft: Draft) => Partial<Draft>);

/** A receipt with the user's edits. Each edit is stored, so leaving the screen loses none. */
export function useDraft(receipt: Receipt | undefined) {
  const key = receipt?.id ?? NEW_RECEIPT;
  const appStore = useAppStore();
  const { locale } = useFormat();
  const today = useToday();
  const currency = useAppSelector(selectCurrency);
  const storeName = useStoreOf(receipt)?.name ?? '';
  const untouched = useMemo(
    () => (receipt ? draftOf(receipt, storeName, locale) : blankDraft(currency, today)),
    [receipt, storeName, locale, currency, today],
  );

  const [edited, setEdited] = useState(
    () => draftSchema.safeParse(selectDraft(appStore.getState(), key)).data,
  );
  const [resumed, setResumed] = useState(edited !== undefined);
  // Undo in a toast acts seconds after the render that made it.
  const latest = useRef(edited);

  const keep = (draft: Draft | undefined) => {
    latest.current = draft;
    setEdited(draft);
    appStore.dispatch(draft ? saveDraft(key, draft) : clearDraft(key));
  };

  return {
    draft: edited ?? untouched,
    /** Whether it opened with edits from an earlier visit. */
    resumed,
    change: (part: DraftChange) => {
      const before = latest.current ?? untouched;
      keep({ ...before, ...(typeof part === 'function' ? part(before) : part) });
    },
    /** Stops following the receipt, so that saving it does not redraw every line. */
    hold: () => setEdited(latest.current ?? untouched),
    startOver: () => {
      setResumed(false);
      keep(undefined);
    },
  };
}
