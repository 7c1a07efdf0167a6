import { CATEGORY_KEYS } from '@capazo/core/categories';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { inventHistory } from '@/dev/demo/history';
import { createMemoryApi } from '@/dev/memory-api';
import {
  deleteReceipt,
  saveRecords,
  selectUser,
  signOut,
  syncNow,
  updatePreferences,
} from '@/store';
import { selectRank } from '@/store/achievements/selectors';
import { selectComparison } from '@/store/compare/selectors';
import { selectPushPermission } from '@/store/notifications/selectors';
import { markRead } from '@/store/notifications/thunks';

import { coffeeTrips, dailyTrips, daysEnding, recordsOf } from '../core/support/trips';
import { Device } from './support/device';
import { read } from './support/receipts';
import { settle, Shopper, waitUntil } from './support/rewards';

let server;
let shoppers;

const travelTo = (zone) => vi.stubEnv('TZ', zone);
const ids = (notifications) => notifications.map(({ id }) => id);
const timesShown = ({ centre }) => centre.shown.map(({ time }) => time.slice(0, 16));

async function join(options) {
  shoppers.push(await Shopper.joins(server, options));
  return shoppers.at(-1);
}

async function syncInTurn(...devices) {
  for (const device of devices) await device.does(syncNow());
}

beforeEach(() => {
  travelTo('Europe/London');
  vi.useFakeTimers({ now: new Date('2026-06-10T09:00') });
  const clock = { now: () => Date.now() };
  server = { url: 'https://capazo.test', clock, ...createMemoryApi({ ...clock, read }) };
  shoppers = [];
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  expect(shoppers.flatMap(({ phone }) => phone.reported)).toEqual([]);
});

describe('streak and points', () => {
  test('local midnight divides the days, whatever the day in UTC', async () => {
    const shopper = await join();
    await waitUntil('2026-06-10T23:59');
    await shopper.saves();
    await waitUntil('2026-06-11T00:00');
    await shopper.saves();
    expect(shopper.streak.current).toBe(2);

    await waitUntil('2026-06-12T23:59');
    expect(shopper.streak.current).toBe(2);
    await waitUntil('2026-06-13T00:00');
    expect(shopper.streak.current).toBe(0);
    await shopper.saves();
    expect(shopper.streak).toMatchObject({ current: 1, longest: 2 });
  });

  test('flying west into yesterday neither breaks the streak nor counts a day twice', async () => {
    const shopper = await join();
    await shopper.saves();
    await waitUntil('2026-06-11T01:00');
    await shopper.saves();
    travelTo('America/Los_Angeles');
    await shopper.saves();
    expect(shopper.streak).toEqual({ current: 2, longest: 2, lastActiveDate: '2026-06-11' });
  });

  test('editing a receipt on a later day earns nothing again', async () => {
    const shopper = await join();
    const id = await shopper.saves();
    await waitUntil('2026-06-11T09:00');
    await shopper.edit(id, 999);
    expect(shopper.streak.current).toBe(1);
    expect(selectRank(shopper.state).points).toBe(65);
  });

  test('deleting a receipt takes back its points and its day, but no badge', async () => {
    const shopper = await join();
    await shopper.does(deleteReceipt(await shopper.saves()));
    expect(shopper.streak).toMatchObject({ current: 0, longest: 0 });
    expect(selectRank(shopper.state).points).toBe(50);
  });
});

describe('celebrations', () => {
  test('a month of shopping with no connection earns all six badges, each once', async () => {
    const shopper = await join();
    shopper.phone.setConnected(false);
    const stores = ['Tesco', 'Aldi', 'Lidl', 'Asda', 'Waitrose'];
    for (const [index, day] of daysEnding('2026-07-09', 30).entries()) {
      await waitUntil(`${day}T12:00`);
      const trip = { store: stores[index % 5], categories: [CATEGORY_KEYS[index % 10]] };
      await shopper.saves(trip);
      await shopper.saves(trip);
    }
    expect(shopper.celebrated.join(' ')).toBe(
      'first_scan 2 stores_5 streak_7 3 categories_10 4 receipts_50 streak_30',
    );
    expect(shopper.state.userBadges.streak_7.earnedAt).toMatch('2026-06-16');
    expect(selectRank(shopper.state)).toEqual({ points: 1050, level: 4 });
  });

  test('a rank lost and regained is not celebrated again, even after a restart', async () => {
    const shopper = await join();
    for (let count = 0; count < 4; count++) await shopper.saves();
    await shopper.does(deleteReceipt(await shopper.saves()));
    expect(selectRank(shopper.state).level).toBe(1);
    shopper.quit();
    await shopper.restart();
    await shopper.saves();
    expect(shopper.celebrated).toEqual(['first_scan', 2]);
  });

  test('a receipt saved moments after registering is celebrated', async () => {
    const shopper = await join();
    await shopper.does(signOut());
    await shopper.enter();
    await vi.advanceTimersByTimeAsync(100);
    await shopper.saves();
    expect(shopper.celebrated).toEqual(['first_scan']);
  });

  test('what a sync brings is awarded in silence', async () => {
    const other = await Device.signedIn(server);
    const early = await join({ login: other.login });
    await other.run(saveRecords(recordsOf(dailyTrips('2026-06-09', 7))));
    await other.sync();
    await syncInTurn(early);
    for (const shopper of [early, await join({ login: other.login })]) {
      expect(Object.keys(shopper.state.userBadges)).toEqual(['first_scan', 'streak_7']);
      expect(shopper.celebrated).toEqual([]);
    }
  });

  test('two devices that earn a badge apart come to agree', async () => {
    const phone = await join();
    const tablet = await join({ login: phone.login });
    await phone.saves();
    await waitUntil('2026-06-11T09:00');
    await tablet.saves();
    await syncInTurn(phone, tablet, phone);
    for (const { state, streak } of [phone, tablet]) {
      expect(state.userBadges.first_scan.earnedAt).toMatch('2026-06-10');
      expect([streak.current, selectRank(state).points]).toEqual([2, 80]);
    }
  });
});

describe('the streak reminder', () => {
  test('comes at 20:00 on idle days while the app is closed, and is listed afterwards', async () => {
    const shopper = await join();
    await shopper.saves();
    shopper.quit();
    await waitUntil('2026-06-13T08:00');
    await shopper.restart();
    expect(timesShown(shopper)).toEqual(['2026-06-11T19:00', '2026-06-12T19:00']);
    expect(shopper.inbox).toMatchObject([
      { id: 'streak:2026-06-12', payload: { streak: 0 }, readAt: null },
      { id: 'streak:2026-06-11', payload: { streak: 1 }, readAt: null },
    ]);
  });

  test('is withdrawn even if the app is left the instant after a Save', async () => {
    const shopper = await join();
    await shopper.typeIn(100);
    shopper.phone.setForeground(false);
    shopper.quit();
    await waitUntil('2026-06-10T23:00');
    expect(shopper.centre.shown).toEqual([]);
  });

  test("returns when the day's only receipt is deleted, and joins the list of an open app", async () => {
    const shopper = await join();
    await shopper.does(deleteReceipt(await shopper.saves()));
    await waitUntil('2026-06-10T20:00');
    expect(ids(shopper.centre.shown)).toEqual(['streak:2026-06-10']);
    expect(ids(shopper.inbox)).toEqual(['streak:2026-06-10']);
  });

  test.each([
    ['2026-10-24', '2026-10-25', ['2026-10-24T19:00', '2026-10-25T20:00']],
    ['2027-03-27', '2027-03-28', ['2027-03-27T20:00', '2027-03-28T19:00']],
  ])('stays at 20:00 when the clocks change after %s', async (eve, day, inUtc) => {
    vi.setSystemTime(new Date(`${eve}T09:00`));
    const shopper = await join();
    shopper.quit();
    await waitUntil(`${day}T23:00`);
    expect(timesShown(shopper)).toEqual(inUtc);
  });

  test('follows the user to another zone, and does not come twice on the way back', async () => {
    const shopper = await join();
    travelTo('Europe/Madrid');
    shopper.phone.setForeground(true);
    await waitUntil('2026-06-10T20:30');
    travelTo('Europe/London');
    shopper.phone.setForeground(true);
    await waitUntil('2026-06-11T23:00');
    expect(timesShown(shopper)).toEqual(['2026-06-10T18:00', '2026-06-11T19:00']);
  });

  test('is worded anew when the language changes', async () => {
    const shopper = await join();
    await shopper.does(updatePreferences({ locale: 'es' }));
    await waitUntil('2026-06-10T20:00');
    expect(shopper.centre.shown).toMatchObject([{ title: 'streak in es' }]);
  });

  test.each([
    ['switching notifications off', updatePreferences({ notifyEnabled: false })],
    ['signing out', signOut()],
  ])('is cancelled by %s', async (_, thunk) => {
    const shopper = await join();
    expect(shopper.centre.pending.size).toBe(8);
    await shopper.does(thunk);
    expect(shopper.centre.pending.size).toBe(0);
  });
});

describe('savings tips', () => {
  const buyCoffee = (shopper) => shopper.does(saveRecords(recordsOf(coffeeTrips('2026-06-10'))));

  test('one a day holds over saves, restarts and devices, and so does having read it', async () => {
    const phone = await join();
    await buyCoffee(phone);
    await phone.saves({ prices: { Coffee: 900 } });
    phone.quit();
    await phone.restart();
    await phone.does(markRead(phone.inbox));
    await phone.sync();
    const tablet = await join({ login: phone.login });

    expect(ids([...phone.centre.shown, ...tablet.centre.shown])).toEqual(['saving:2026-06-10']);
    const payload = { productName: 'Coffee', storeName: 'Aldi', saving: 200, currency: 'GBP' };
    expect(tablet.inbox).toMatchObject([{ payload, readAt: expect.any(String) }]);
  });

  test('a tip agrees with Compare on a long history, down to the penny', async () => {
    const shopper = await join();
    await shopper.does(
      saveRecords(inventHistory({ country: 'uk', today: '2026-06-10', receipts: 450, days: 900 })),
    );
    const [{ product, verdict }] = selectComparison(shopper.state, '2026-06-10').regulars;
    expect(shopper.inbox).toMatchObject([
      { payload: { productId: product.id, saving: verdict.saving } },
    ]);
  });

  test("a tap opens the user's own tip, and never the last user's", async () => {
    const shopper = await join();
    await buyCoffee(shopper);
    const [tip] = shopper.centre.shown;
    shopper.centre.tap(tip);
    await settle();
    await shopper.does(signOut());
    await shopper.enter();
    shopper.centre.tap(tip);
    await settle();
    expect(shopper.opened).toEqual([tip.id]);
    expect(shopper.inbox).toEqual([]);
  });
});

describe('scans', () => {
  async function scanOffline(shopper, note) {
    const id = await shopper.scan(note);
    shopper.phone.setConnected(false);
    await expect(shopper.sync()).rejects.toThrow();
    await settle();
    shopper.phone.setConnected(true);
    await syncInTurn(shopper);
    return id;
  }

  test('one that had to wait asks for permission, notifies, and is read once saved', async () => {
    const shopper = await join({ permission: 'undetermined' });
    const id = await scanOffline(shopper, { total: 250 });
    expect(ids(shopper.centre.shown)).toEqual([`scanReady:${id}`]);
    expect(shopper.inbox).toMatchObject([
      { payload: { storeName: 'Corner Larder' }, readAt: null },
    ]);
    await shopper.edit(id, 250);
    await settle();
    expect(shopper.inbox).toMatchObject([{ readAt: expect.any(String) }]);
  });

  test('one read at once, one that is no receipt and one switched off say nothing', async () => {
    const shopper = await join();
    await shopper.scan({ total: 100 });
    await syncInTurn(shopper);
    await scanOffline(shopper, {});
    await shopper.does(updatePreferences({ notifyScanReady: false }));
    await scanOffline(shopper, { total: 300 });
    expect([...shopper.inbox, ...shopper.centre.shown]).toEqual([]);
  });
});

describe('permission', () => {
  test('is asked for after the first Save, not at launch', async () => {
    const shopper = await join({ permission: 'undetermined' });
    expect([shopper.centre.questions, shopper.centre.pending.size]).toEqual([0, 0]);
    await shopper.saves();
    expect([shopper.centre.questions, shopper.centre.pending.size]).toEqual([1, 7]);
    expect(selectUser(shopper.state).pushToken).toBe('a-token');
  });

  test('once denied is not asked for again, the list goes on, and a later grant is noticed', async () => {
    const shopper = await join({ permission: 'undetermined' });
    shopper.centre.answer = 'denied';
    await shopper.saves();
    shopper.centre.permission = 'undetermined';
    shopper.quit();
    await shopper.restart();
    await shopper.saves();
    await waitUntil('2026-06-11T20:00');
    expect(selectPushPermission(shopper.state)).toBe('denied');
    expect(shopper.centre).toMatchObject({ questions: 1, shown: [] });
    expect(ids(shopper.inbox)).toEqual(['streak:2026-06-11']);

    shopper.centre.permission = 'granted';
    shopper.phone.setForeground(true);
    await waitUntil('2026-06-12T20:00');
    expect(ids(shopper.centre.shown)).toEqual(['streak:2026-06-12']);
  });

  test('a build with no gateway keeps its badges and its list', async () => {
    const shopper = await join({ permission: 'unavailable' });
    await shopper.saves();
    await waitUntil('2026-06-11T20:00');
    expect(selectPushPermission(shopper.state)).toBe('unavailable');
    expect([shopper.celebrated, ids(shopper.inbox)]).toEqual([
      ['first_scan'],
      ['streak:2026-06-11'],
    ]);
  });
});
