import { platform } from '@/services/platform';

import { createAppStore, type OpenStore } from './createAppStore';
import { keepInSync } from './sync/schedule';

/** Opens the store on this device's storage and keeps it in sync with the server. */
export function openAppStore(): OpenStore {
  const opened = createAppStore(platform);
  const stopSyncing = opened.store.dispatch(keepInSync());
  return {
    ...opened,
    close() {
      stopSyncing();
      opened.close();
    },
  };
}
