import { signedInSchema } from '@capazo/core/api';
import { describe, expect, it } from 'vitest';

import { Client, PASSWORD, refusal, signUp } from './support/client';
import { filesHolding } from './support/folders';
import { DAY, MINUTE } from './support/samples';
import { serverWithUser, testServer } from './support/server';

describe('registering', () => {
  it('signs the user in to an empty account whose currency follows its language', async () => {
    const client = new Client(await testServer());
    const { body } = await client.register({ locale: 'es' });
    expect(signedInSchema.parse(body).user).toMatchObject({ locale: 'es', currency: 'EUR' });
    expect(await client.pull()).toMatchObject({ users: [body.user], receipts: [], scansLeft: 10 });
    expect((await client.register({ locale: 'es', currency: 'GBP' })).body.user.currency).toBe(
      'GBP',
    );
  });

  it('ignores the case of an address and the spaces around it', async () => {
    const user = await signUp(await testServer(), { email: '  Ana.Ruiz@Example.ORG ' });
    expect(user.user.email).toBe('ana.ruiz@example.org');
    expect((await user.signIn('ANA.RUIZ@example.org\t')).status).toBe(200);
    expect(await user.register({ email: 'ana.ruiz@EXAMPLE.org' })).toMatchObject(
      refusal(409, 'email_taken'),
    );
  });

  it('makes one account of simultaneous registrations', async () => {
    const client = new Client(await testServer());
    const replies = await Promise.all(
      [1, 2, 3].map(() => client.register({ email: 'a@example.org' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('names the field that is wrong', async () => {
    const client = new Client(await testServer());
    const faults = {
      email: 'a@example.org\r\nBcc: b@example.org',
      password: 'seven77',
      locale: 'fr',
      consentAt: undefined,
    };
    for (const [field, value] of Object.entries(faults)) {
      const reply = await client.register({ [field]: value });
      expect(reply).toMatchObject(refusal(400, 'invalid_request'));
      expect(reply.body.error.message).toContain(field);
    }
  });

  it('keeps neither the password nor the refresh token readable', async () => {
    const { server, user } = await serverWithUser();
    expect(filesHolding(server.folder, '$argon2id$')).not.toEqual([]);
    expect(filesHolding(server.folder, PASSWORD)).toEqual([]);
    expect(filesHolding(server.folder, user.tokens.refreshToken.slice(-20))).toEqual([]);
  });
});

describe('signing in', () => {
  it('answers a wrong password and an unknown address alike', async () => {
    const { user } = await serverWithUser();
    const wrong = await user.signIn(user.user.email, 'wrong');
    expect(wrong).toMatchObject(refusal(401, 'invalid_credentials'));
    expect((await user.signIn('nobody@example.org')).body).toEqual(wrong.body);
  });

  it('takes an accented password however the keyboard composed it', async () => {
    const user = await signUp(await testServer(), { password: 'contraseña'.normalize('NFC') });
    expect((await user.signIn(user.user.email, 'contraseña'.normalize('NFD'))).status).toBe(200);
  });
});

describe('a sign-in', () => {
  it('needs a refresh after 15 minutes', async () => {
    const { server, user } = await serverWithUser();
    server.time += 14 * MINUTE;
    expect((await user.get('/sync')).status).toBe(200);
    server.time += MINUTE;
    expect(await user.get('/sync')).toMatchObject(refusal(401, 'unauthorized'));
    await user.refresh();
    expect((await user.get('/sync')).status).toBe(200);
  });

  it('survives a refresh whose reply was lost, retried weeks later', async () => {
    const { server, user } = await serverWithUser();
    const first = user.tokens.refreshToken;
    await user.post('/auth/refresh', { refreshToken: first });
    server.time += 60 * DAY;
    await server.restart();
    expect((await user.refresh(first)).body.refreshToken).not.toBe(first);
    expect((await user.refresh()).status).toBe(200);
    expect(await user.refresh(first)).toMatchObject(refusal(401, 'unauthorized'));
  });

  it('gives two refreshes at once the same successor', async () => {
    const { user } = await serverWithUser();
    const [a, b] = await Promise.all([user.refresh(), user.refresh()]);
    expect(a.body.refreshToken).toBe(b.body.refreshToken);
    expect((await user.refresh()).status).toBe(200);
  });

  it('ends after a year without use', async () => {
    const { server, user } = await serverWithUser();
    server.time += 366 * DAY;
    expect(await user.refresh()).toMatchObject(refusal(401, 'unauthorized'));
  });

  it('ends at logout, for that device alone', async () => {
    const { user } = await serverWithUser();
    const tablet = await user.otherDevice();
    expect((await user.post('/auth/logout', user.tokens)).status).toBe(204);
    expect((await user.get('/sync')).status).toBe(401);
    expect((await user.refresh()).status).toBe(401);
    expect((await user.post('/auth/logout', user.tokens)).status).toBe(204);
    expect((await tablet.get('/sync')).status).toBe(200);
  });
});

describe('changing the password', () => {
  it('ends every sign-in and gives this device a new one', async () => {
    const { user } = await serverWithUser();
    const tablet = await user.otherDevice();
    const change = { currentPassword: PASSWORD, password: 'a newer password' };
    user.tokens = (await user.post('/account/password', change)).body;

    expect((await user.get('/sync')).status).toBe(200);
    expect((await tablet.get('/sync')).status).toBe(401);
    expect((await tablet.refresh()).status).toBe(401);
    expect((await tablet.signIn()).status).toBe(401);
    expect((await tablet.signIn(user.user.email, change.password)).status).toBe(200);
  });

  it('needs the current one', async () => {
    const { user } = await serverWithUser();
    const change = { currentPassword: 'not the password', password: 'a newer password' };
    expect(await user.post('/account/password', change)).toMatchObject(
      refusal(400, 'wrong_password'),
    );
    expect((await user.signIn()).status).toBe(200);
  });
});

describe('rate limits', () => {
  const guess = (client, email, from) =>
    client.post('/auth/login', { email, password: 'a wrong guess' }, { 'X-Forwarded-For': from });

  it('stop guessing at one account, and leave the rest of the household alone', async () => {
    const { server, user } = await serverWithUser();
    const partner = await signUp(server);
    for (let n = 0; n < 12; n++) expect((await user.signIn()).status).toBe(200);
    for (let n = 0; n < 10; n++) {
      expect((await guess(user, user.user.email.toUpperCase(), `192.0.2.${n}`)).status).toBe(401);
    }
    const stopped = await user.signIn();
    expect(stopped).toMatchObject(refusal(429, 'rate_limited'));
    expect(Number(stopped.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await partner.signIn()).status).toBe(200);
  });

  it('stop guessing across accounts, telling clients apart behind a trusted proxy', async () => {
    const limits = { failedSignInsPerAddress: 2 };
    const client = new Client(await testServer({ limits, env: { CAPAZO_TRUST_PROXY: '1' } }));
    for (const name of ['a', 'b']) await guess(client, `${name}@example.org`, '192.0.2.1');
    expect((await guess(client, 'c@example.org', '192.0.2.9, 192.0.2.1')).status).toBe(429);
    expect((await guess(client, 'c@example.org', '192.0.2.2')).status).toBe(401);
  });

  it('stop a flood of new accounts', async () => {
    const { user } = await serverWithUser({ limits: { registrationsPerAddress: 1 } });
    expect(await user.register()).toMatchObject(refusal(429, 'rate_limited'));
  });
});
