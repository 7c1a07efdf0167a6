import { emailDigest } from '../auth/credentials';
import type { Context } from '../context';
import { atomically } from '../database/open';
import { accountDeleted } from '../errors';

/**
 * Removes what deleted accounts left on the disk: their images, and stale copies of their rows in
 * the database's pages and log. Whatever a crash or a running backup holds up is done next time.
 */
export async function eraseTraces({ accounts, images, db }: Context): Promise<void> {
  const userIds = accounts.notErased.all();
  if (userIds.length === 0) return;
  for (const userId of userIds) await images.removeAll(userId);
  db.exec('VACUUM');
  const busy = db.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
  if (!busy) for (const userId of userIds) accounts.markErased.run(userId);
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { accounts } = context;
  atomically(context.db, () => {
    const account = accounts.byId.get(userId);
    if (!account) throw accountDeleted();
    accounts.insertTombstone.run({
      id: userId,
      emailDigest: emailDigest(context, account.email),
      passwordHash: account.passwordHash,
      now: context.now(),
    });
    accounts.remove.run(userId);
  });
  await eraseTraces(context);
}
