import type { Tokens } from '@capazo/core/api';

import { AppError, errorCodeOf } from '../errors';
import type { Secrets } from '../tokens/types';
import { readTokens, writeTokens, type Account } from '../tokens/vault';
import { send, type Call, type Endpoint } from './http';
import { createPublicApi } from './publicApi';

export type AccountEndpoint = Endpoint & Account & { secrets: Secrets };

const isUnauthorized = (error: unknown) => errorCodeOf(error) === 'unauthorized';

/**
 * Sends calls with an account's tokens. They are read from storage for every call, since another
 * tab may have renewed them. Only `unauthorized` from here means that the sign-in is over.
 */
export function createAuthorizer(endpoint: AccountEndpoint) {
  let replacing: Promise<unknown> = Promise.resolve();
  let renewal: Promise<Tokens> | null = null;

  async function stored(): Promise<Tokens> {
    const tokens = await readTokens(endpoint.secrets, endpoint);
    if (!tokens) throw new AppError('unauthorized');
    return tokens;
  }

  async function keep(tokens: Tokens): Promise<Tokens> {
    await writeTokens(endpoint.secrets, endpoint, tokens);
    return tokens;
  }

  /** One replacement of the tokens at a time, or a password change could race a refresh. */
  function inTurn(replace: () => Promise<Tokens>): Promise<Tokens> {
    const turn = replacing.then(replace, replace);
    replacing = turn;
    return turn;
  }

  async function renew(refused: Tokens): Promise<Tokens> {
    const current = await stored();
    if (current.refreshToken !== refused.refreshToken) return current;
    return keep(await createPublicApi(endpoint).refresh(current.refreshToken));
  }

  const renewTogether = (refused: Tokens) =>
    (renewal ??= inTurn(() => renew(refused)).finally(() => (renewal = null)));

  async function sendRenewing<T>(call: Call<T>, renewed: typeof renew): Promise<T> {
    const tokens = await stored();
    try {
      return await send(endpoint, { ...call, accessToken: tokens.accessToken });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return send(endpoint, { ...call, accessToken: (await renewed(tokens)).accessToken });
    }
  }

  return {
    send: <T>(call: Call<T>) => sendRenewing(call, renewTogether),
    /** For a call that ends every sign-in and answers with a new one. */
    sendForTokens: (call: Call<Tokens>) => inTurn(() => sendRenewing(call, renew).then(keep)),
  };
}
