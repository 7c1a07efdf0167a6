import { expect, it, onTestFinished, vi } from 'vitest';

import { startInbox } from '../../dev/mail/inbox';
import { refusal, signUp } from './support/client';
import { filesHolding } from './support/folders';
import { MINUTE } from './support/samples';
import { eventually, holdNextCall, serverWithUser, testServer } from './support/server';

const NEW_PASSWORD = 'a brand new password';

async function withMail(account = {}) {
  const inbox = await startInbox();
  onTestFinished(inbox.close);
  const env = {
    CAPAZO_SMTP_URL: inbox.smtpUrl,
    CAPAZO_PUBLIC_URL: 'https://capazo.example.org/',
    CAPAZO_MAIL_FROM: 'Capazo <hello@example.org>',
  };
  const server = await testServer({ env });
  const user = await signUp(server, account);
  const ask = (email = user.user.email) =>
    user.post('/auth/reset', { email }, { 'X-Forwarded-Host': 'elsewhere.example.net' });
  const nextMail = async () => {
    await ask();
    const mail = await inbox.waitFor(user.user.email);
    return { ...mail, token: new URL(mail.link).searchParams.get('token') };
  };
  const confirm = (token, password = NEW_PASSWORD) =>
    user.post('/auth/reset/confirm', { token, password });
  return { inbox, server, user, ask, nextMail, confirm };
}

it('mails a link that sets a new password and ends every sign-in', async () => {
  const { server, user, nextMail, confirm } = await withMail();
  const mail = await nextMail();
  expect(mail.link).toMatch(/^https:\/\/capazo\.example\.org\/new-password\?token=[\w-]{43}$/);
  expect(mail.html).toContain(`href="${mail.link}"`);
  expect(mail.from).toContain('hello@example.org');
  expect(filesHolding(server.folder, mail.token)).toEqual([]);

  expect((await confirm(mail.token)).status).toBe(204);
  expect((await user.get('/sync')).status).toBe(401);
  expect((await user.refresh()).status).toBe(401);
  expect((await user.signIn()).status).toBe(401);
  expect((await user.signIn(user.user.email, NEW_PASSWORD)).status).toBe(200);
});

it("writes in the user's language, and the local inbox shows it", async () => {
  const { inbox, nextMail } = await withMail({ locale: 'es' });
  const { subject, link } = await nextMail();
  expect(subject).toBe('Restablece tu contraseña de Capazo');
  expect(await (await fetch(inbox.url)).text()).toContain(link);
});

it('lets a link work once, and ends the other links with it', async () => {
  const { nextMail, confirm } = await withMail();
  const [first, second] = [await nextMail(), await nextMail()];
  expect(await confirm(first.token, 'short')).toMatchObject(refusal(400, 'invalid_request'));
  const replies = await Promise.all([confirm(first.token), confirm(first.token)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
  expect(await confirm(second.token)).toMatchObject(refusal(400, 'invalid_reset_token'));
});

it('lets a link expire after an hour', async () => {
  const { server, user, nextMail, confirm } = await withMail();
  const { token } = await nextMail();
  server.time += 60 * MINUTE;
  expect(await confirm(token)).toMatchObject(refusal(400, 'invalid_reset_token'));
  expect((await user.signIn()).status).toBe(200);
});

it('answers known and unknown addresses alike, up to the same limit, and floods no inbox', async () => {
  const { inbox, server, user, ask } = await withMail();
  for (let n = 1; n <= 21; n++) {
    const [known, unknown] = [await ask(), await ask('nobody@example.org')];
    expect(known.status).toBe(n <= 20 ? 202 : 429);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  }
  await server.stop();
  expect(inbox.messages.map(({ to }) => to)).toEqual(Array(5).fill(user.user.email));
});

it('answers before the mail is sent, and logs a failure without the address', async () => {
  const mailer = { send: vi.fn() };
  const { server, user } = await serverWithUser({ mailer });
  const { email } = user.user;
  const sending = holdNextCall(mailer.send);
  expect((await user.post('/auth/reset', { email })).status).toBe(202);
  (await sending)(Promise.reject(new Error(`550 no mailbox\n    at ${email}`)));
  await server.stop();
  expect(server.log.join()).toContain('a reset mail was not sent');
  expect(server.log.join()).not.toContain(email);
});

it('does not count the links that could not be sent', async () => {
  const mailer = { send: vi.fn().mockRejectedValue(new Error('The mail server is down')) };
  const { user } = await serverWithUser({ mailer });
  for (let attempt = 1; attempt <= 6; attempt++) {
    await user.post('/auth/reset', { email: user.user.email });
    await eventually(() => expect(mailer.send).toHaveBeenCalledTimes(attempt));
  }
});

it('answers 202 on a server without mail', async () => {
  const { user } = await serverWithUser();
  expect((await user.post('/auth/reset', { email: user.user.email })).status).toBe(202);
});
