import { describe, expect, it } from 'vitest';

import { PASSWORD, refusal, signUp } from './support/client';
import { at, DAY, MINUTE, photo, wireReceipt } from './support/samples';
import { serverWithUser } from './support/server';

/** Every route that needs a token, aimed at one receipt where it can be. */
const ROUTES = {
  'GET /receipts/:id/image-url': (client, id) => client.get(`/receipts/${id}/image-url`),
  'GET /sync': (client) => client.get('/sync'),
  'GET /export': (client) => client.get('/export'),
  'POST /receipts': async (client, id) => client.upload(await photo(), { id }),
  'POST /sync': (client, id, userId) =>
    client.post('/sync', {
      receipts: [wireReceipt({ id, userId, deleted: true, updatedAt: at(9) })],
    }),
  'POST /account/password': (client) =>
    client.post('/account/password', { currentPassword: PASSWORD, password: PASSWORD }),
  'DELETE /account': (client) => client.call('DELETE', '/account'),
};

async function ownerWithReceipt() {
  const { server, user } = await serverWithUser();
  return { server, owner: user, id: (await user.upload(await photo())).body.id };
}

describe.each(Object.entries(ROUTES))('%s', (_route, request) => {
  it('refuses a missing, expired, unsigned or misused token', async () => {
    const { server, owner, id } = await ownerWithReceipt();
    const expired = owner.tokens.accessToken;
    server.time += 16 * MINUTE;
    await owner.refresh();
    const { accessToken, refreshToken } = owner.tokens;
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    const ofImage = (await owner.get(`/receipts/${id}/image-url`)).body.url.split('=')[1];

    for (const token of ['', expired, unsigned, refreshToken, ofImage]) {
      owner.tokens.accessToken = token;
      expect(await request(owner, id)).toMatchObject(refusal(401, 'unauthorized'));
    }
  });

  it("shows and changes nothing of the owner's for another user's token", async () => {
    const { server, owner, id } = await ownerWithReceipt();
    const before = { records: await owner.pull(), pictures: await owner.pictures(id) };
    const { status, body } = await request(await signUp(server), id, owner.user.id);

    expect(status).toBeLessThan(500);
    const seen = Buffer.isBuffer(body) ? body.toString('latin1') : JSON.stringify(body);
    for (const secret of [owner.user.id, owner.user.email, '/images/', `_${id}_`]) {
      expect(seen).not.toContain(secret);
    }
    expect({ records: await owner.pull(), pictures: await owner.pictures(id) }).toEqual(before);
  });

  it("answers a deleted account's token with account_deleted, even once it has expired", async () => {
    const { server, owner, id } = await ownerWithReceipt();
    await owner.call('DELETE', '/account');
    expect(await request(owner, id)).toMatchObject(refusal(403, 'account_deleted'));
    server.time += 29 * DAY;
    expect(await request(owner, id)).toMatchObject(refusal(403, 'account_deleted'));
  });
});
