import type { Preferences } from '@capazo/core/entities';

import { showErrorToast } from '@/components/ui';
import { updatePreferences, useAppDispatch } from '@/store';

import { useMessages } from './useMessages';

export function usePreferenceChange(): (change: Partial<Preferences>) => void {
  const dispatch = useAppDispatch();
  const { errorText } = useMessages();
  return (change) => {
    dispatch(updatePreferences(change)).catch((error: unknown) => showErrorToast(errorText(error)));
  };
}
