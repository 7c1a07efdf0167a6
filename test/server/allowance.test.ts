import { expect, it } from 'vitest';

import { refusal, signUp } from './support/client';
import { extraction, photo } from './support/samples';
import { holdNextCall, serverWithUser } from './support/server';

const uploadMany = (user, length) =>
  Promise.all(Array.from({ length }, async () => user.upload(await photo())));

async function travel(server, user, instant, offsetMs = 0) {
  server.time = Date.parse(instant) + offsetMs;
  await user.refresh();
}

it('admits exactly ten of twelve uploads at once', async () => {
  const { server, user } = await serverWithUser();
  const replies = await uploadMany(user, 12);
  const admitted = replies.filter(({ status }) => status === 200);
  const refused = replies.filter(({ status }) => status !== 200);

  expect(admitted).toHaveLength(10);
  expect(refused).toMatchObject(Array(2).fill(refusal(429, 'daily_limit')));
  expect(refused[0].body.resetAt).toBe('2026-03-15T00:00:00.000Z');
  expect((await user.pull()).receipts).toHaveLength(10);
  expect(server.reader.read).toHaveBeenCalledTimes(10);

  const repeat = await user.upload(await photo(), { id: admitted[0].body.id });
  expect(repeat.body).toMatchObject({ state: 'review', scansLeft: 0 });
  expect(await (await signUp(server)).scansLeft()).toBe(10);
});

it.each([
  ['an ordinary day', 'Europe/Madrid', '2026-03-14T12:00Z', '2026-03-14T23:00:00.000Z'],
  ['a 23-hour day', 'Europe/London', '2026-03-29T00:10Z', '2026-03-29T23:00:00.000Z'],
  ['a 25-hour day', 'Europe/Madrid', '2026-10-24T22:10Z', '2026-10-25T23:00:00.000Z'],
  [
    'a day whose midnight is skipped',
    'America/Santiago',
    '2026-09-05T15:00Z',
    '2026-09-06T04:00:00.000Z',
  ],
  [
    'a day whose last hour comes twice',
    'America/Santiago',
    '2026-04-04T15:00Z',
    '2026-04-05T04:00:00.000Z',
  ],
  ['a day at an odd offset', 'Asia/Kathmandu', '2026-03-14T19:00Z', '2026-03-15T18:15:00.000Z'],
])('resets at local midnight after %s', async (_day, timeZone, during, resetAt) => {
  const { server, user } = await serverWithUser();
  user.timeZone = timeZone;
  await travel(server, user, during);
  await uploadMany(user, 10);

  await travel(server, user, resetAt, -1);
  expect((await user.upload(await photo())).body).toMatchObject({
    error: { code: 'daily_limit' },
    resetAt,
  });
  await travel(server, user, resetAt);
  expect((await user.upload(await photo())).body.scansLeft).toBe(9);
});

it('gives no extra scans for a change of time zone', async () => {
  const { server, user } = await serverWithUser();
  await uploadMany(user, 10);
  user.timeZone = 'Pacific/Kiritimati';
  expect((await user.upload(await photo())).body).toMatchObject({
    error: { code: 'daily_limit' },
    resetAt: '2026-03-15T00:00:00.000Z',
  });

  // London's day is over. An hour to the west it is still the 14th, which has been used.
  await travel(server, user, '2026-03-15T00:30Z');
  user.timeZone = 'Atlantic/Azores';
  expect((await user.upload(await photo())).body).toMatchObject({
    scansLeft: 9,
    resetAt: '2026-03-16T01:00:00.000Z',
  });
});

it('refunds a scan to the day that it was taken from', async () => {
  const { server, user } = await serverWithUser();
  const reading = holdNextCall(server.reader.read);
  const lateUpload = user.upload(await photo());
  const finish = await reading;
  await travel(server, user, '2026-03-15T00:01Z');
  await user.upload(await photo());

  const invalid = extraction({ total: 'none' });
  server.reader.read.mockResolvedValue(invalid);
  finish(invalid);
  expect((await lateUpload).status).toBe(502);
  expect(await user.scansLeft()).toBe(9);
});
