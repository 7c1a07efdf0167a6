import { COLLECTIONS, isUnread } from '@capazo/core/sync';

import type { Tables } from '../slices/tables';
import { scanOf, Transaction } from '../transaction';

/**
 * Queues all that the device holds, for when it can no longer tell what the server has.
 * The pull that follows takes out again whatever the server turns out to have.
 */
export function resendEverything(tables: Tables) {
  const change = new Transaction(tables);
  for (const kind of COLLECTIONS) {
    for (const id of Object.keys(tables[kind])) {
      const receipt = kind === 'receipts' ? tables.receipts[id] : undefined;
      const scan = receipt && change.item(scanOf(id));
      if (receipt && isUnread(receipt)) {
        if (!scan && tables.photos[id]) change.enqueue(scanOf(id), { waited: true });
        // Without its photo it is another device's scan, which that device will send again.
        else if (!scan) change.set('receipts', id, null);
      } else if (!change.item({ kind, id })) {
        change.enqueue({ kind, id });
      }
    }
  }
  return change.action();
}
