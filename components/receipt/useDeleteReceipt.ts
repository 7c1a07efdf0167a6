import { showErrorToast, showToast } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { deleteReceipt, useAppDispatch } from '@/store';

/** Deletes a receipt and says how it went in a toast, since its screen may be gone by then. */
export function useDeleteReceipt(doneMessage: string): (id: string) => void {
  const dispatch = useAppDispatch();
  return useRequest(async (id: string) => {
    await dispatch(deleteReceipt(id));
    showToast(doneMessage, { icon: 'trash-can-outline' });
  }, showErrorToast).send;
}
