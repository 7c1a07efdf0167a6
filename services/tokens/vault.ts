import type { Tokens } from '@capazo/core/api';

import { coded } from '../errors';
import type { Secrets } from './types';

/** Who is signed in, and where. */
export interface Account {
  userId: string;
  server: string;
}

// The refresh token is written first: with it, a kill before the second write costs nothing.
const NAMES = ['refreshToken', 'accessToken'] as const;

const keyOf = (name: keyof Tokens) => `capazo.${name}`;

/** Each token is stored with its account, so it is never sent for another user or server. */
const labelOf = ({ userId, server }: Account) => `${userId} ${server} `;

export async function readTokens(secrets: Secrets, account: Account): Promise<Tokens | null> {
  const label = labelOf(account);
  const values = await Promise.all(NAMES.map((name) => secrets.get(keyOf(name))));
  const [refreshToken, accessToken] = values.map((value) =>
    value?.startsWith(label) ? value.slice(label.length) : null,
  );
  return refreshToken && accessToken ? { refreshToken, accessToken } : null;
}

export async function writeTokens(secrets: Secrets, account: Account, tokens: Tokens) {
  try {
    for (const name of NAMES) await secrets.set(keyOf(name), labelOf(account) + tokens[name]);
  } catch (error) {
    throw coded('storage_full', error);
  }
}

export async function clearTokens(secrets: Secrets): Promise<void> {
  await Promise.all(NAMES.map((name) => secrets.remove(keyOf(name))));
}
