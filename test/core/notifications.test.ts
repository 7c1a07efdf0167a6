import { inboxOf, newNotification, planNotifications } from '@capazo/core/notifications';
import { instantOf } from '@capazo/core/time';
import { describe, expect, test } from 'vitest';

import { daysEnding, recordsOf } from './support/trips';

const ALL_ON = { notifyEnabled: true, notifySavings: true, notifyStreak: true };

const inUtc = (time) => instantOf(Date.parse(`${time}Z`));

const planAt = (time, situation, scheduled = []) =>
  planNotifications(
    { preferences: ALL_ON, activeDays: [], tips: [], sent: [], ...situation },
    scheduled,
    { now: inUtc(time), today: time.slice(0, 10), instantAt: inUtc },
  );

const tip = (productId, saving) => ({ productId, saving });
const ids = (notifications) => notifications.map(({ id }) => id);

/** The products tipped on each of some days, with the app opened twice on each. */
function tipsOver(days, tips) {
  const sent = [];
  return daysEnding('2026-06-10', days).map((day) =>
    ['00:00', '23:59'].flatMap((time) => {
      const { immediate } = planAt(`${day}T${time}`, { tips, sent });
      sent.push(...immediate);
      return immediate.map(({ payload }) => payload.productId);
    }),
  );
}

describe('savings tips', () => {
  test('begin at 0.50', () => {
    expect(tipsOver(1, [tip('tea', 49)])).toEqual([[]]);
    expect(tipsOver(1, [tip('tea', 50)])).toEqual([['tea']]);
  });

  test('come one a day, the largest first, then each in turn', () => {
    const tips = [tip('tea', 60), tip('oil', 400), tip('rice', 90)];
    expect(tipsOver(5, tips)).toEqual([['oil'], ['rice'], ['tea'], ['oil'], ['rice']]);
  });

  test("skip a day rather than repeat yesterday's", () => {
    expect(tipsOver(3, [tip('oil', 400)])).toEqual([['oil'], [], ['oil']]);
  });

  describe('for tomorrow', () => {
    const tips = [tip('oil', 400), tip('tea', 60)];
    const { immediate: sent, scheduled } = planAt('2026-06-10T12:00', { tips });

    test('arrive in the morning, and are then the tip of that day', () => {
      const next = planAt('2026-06-11T15:00', { tips, sent }, scheduled);
      expect(next.delivered[0]).toMatchObject({
        sentAt: inUtc('2026-06-11T10:00'),
        payload: { productId: 'tea' },
      });
      expect(next.immediate).toEqual([]);
    });

    test('come at once, and not again, for a user who is up earlier', () => {
      const next = planAt('2026-06-11T07:00', { tips, sent }, scheduled);
      expect(ids(next.immediate)).toEqual(['saving:2026-06-11']);
      expect(ids(next.scheduled)).not.toContain('saving:2026-06-11');
    });

    test('are withdrawn when the saving has gone', () => {
      const next = planAt('2026-06-10T13:00', { sent }, scheduled);
      expect(ids(next.withdrawn)).toEqual(['saving:2026-06-11']);
    });
  });
});

describe('streak reminders', () => {
  const activeDays = daysEnding('2026-06-09', 3);

  test('cover the coming week, and speak of the streak only while it can be kept', () => {
    const { scheduled } = planAt('2026-06-10T19:59', { activeDays });
    expect(scheduled.map(({ sentAt }) => sentAt)).toEqual(
      daysEnding('2026-06-17', 8).map((day) => inUtc(`${day}T20:00`)),
    );
    expect(scheduled.map(({ payload }) => payload.streak)).toEqual([3, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('are not made up for someone who signs in after 20:00', () => {
    const { delivered, immediate, scheduled } = planAt('2026-06-10T21:00', { activeDays });
    expect([...delivered, ...immediate]).toEqual([]);
    expect(scheduled[0].id).toBe('streak:2026-06-11');
  });

  test('leave the list only if the day already counted when they were sent', () => {
    const { receipts } = recordsOf([{ day: '2026-06-08' }, { day: '2026-06-09' }]);
    receipts[1].updatedAt = inUtc('2026-06-09T20:10');
    const reminders = daysEnding('2026-06-10', 3).map((day) =>
      newNotification('streak', day, inUtc(`${day}T20:00`), { streak: 1 }),
    );
    const byId = Object.fromEntries(reminders.map((reminder) => [reminder.id, reminder]));
    expect(ids(inboxOf(byId, receipts))).toEqual(['streak:2026-06-10', 'streak:2026-06-09']);
  });
});

test.each([
  ['notifySavings', ['streak']],
  ['notifyStreak', ['saving']],
  ['notifyEnabled', []],
])('with %s off, what is left is %j', (preference, types) => {
  const preferences = { ...ALL_ON, [preference]: false };
  const plan = planAt('2026-06-10T12:00', { preferences, tips: [tip('oil', 400)] });
  const planned = [...plan.immediate, ...plan.scheduled];
  expect([...new Set(planned.map(({ type }) => type))]).toEqual(types);
});
