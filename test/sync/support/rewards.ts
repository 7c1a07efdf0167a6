import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

import { confirmReceipt } from '@/store';
import { selectStreak } from '@/store/achievements/selectors';
import { selectInbox } from '@/store/notifications/selectors';
import { readClock } from '@/store/rewards/clock';
import { keepRewardsCurrent } from '@/store/rewards/keepCurrent';

import { reviewedTrip } from '../../core/support/trips';
import { Device } from './device';

/** A phone's notification centre, which delivers whether or not the app is running. */
export class NotificationCentre {
  answer = 'granted';
  questions = 0;
  pending = new Map();
  shown = [];

  constructor(permission) {
    this.permission = permission;
  }

  getPermission = async () => this.permission;
  getToken = async () => 'a-token';

  async requestPermission() {
    this.questions++;
    return (this.permission = this.answer);
  }

  onReceive(listener) {
    this.tap = ({ data }) => listener({ data, opened: true });
    return () => delete this.tap;
  }

  async scheduleLocal(_type, time, payload) {
    await this.cancelLocal(payload.id);
    const show = () => {
      this.pending.delete(payload.id);
      this.shown.push({ ...payload, time });
    };
    this.pending.set(payload.id, setTimeout(show, Math.max(0, Date.parse(time) - Date.now())));
  }

  async cancelLocal(id) {
    clearTimeout(this.pending.get(id));
    this.pending.delete(id);
  }

  async cancelAll() {
    for (const id of this.pending.keys()) await this.cancelLocal(id);
    this.shown = [];
  }
}

export const settle = () => vi.advanceTimersByTimeAsync(5000);

/** Lets time pass until just after a local time, such as `2026-06-10T20:00`. */
export async function waitUntil(localTime) {
  await vi.advanceTimersByTimeAsync(new Date(localTime) - Date.now());
  await settle();
}

/** A device that keeps its rewards current, as the app does. It needs Vitest's fake timers. */
export class Shopper extends Device {
  celebrated = [];
  opened = [];

  static async joins(server, { login, permission = 'granted' } = {}) {
    const shopper = new Shopper(server);
    shopper.centre = permission === 'unavailable' ? undefined : new NotificationCentre(permission);
    await shopper.start();
    await shopper.enter(login);
    await settle();
    return shopper;
  }

  async start() {
    await super.start();
    this.quit = this.run(
      keepRewardsCurrent({
        gateway: this.centre,
        describe: ({ type }, locale) => ({ title: `${type} in ${locale}` }),
        celebrate: async ({ badge, level }) => void this.celebrated.push(badge?.id ?? level),
        open: ({ id }) => this.opened.push(id),
      }),
    );
    await settle();
  }

  get streak() {
    return selectStreak(this.state, this.run(readClock()).today);
  }

  get inbox() {
    return selectInbox(this.state);
  }

  async does(thunk) {
    await this.run(thunk);
    await settle();
  }

  async saves(trip) {
    const id = randomUUID();
    await this.does(
      confirmReceipt(id, reviewedTrip({ day: this.run(readClock()).today, ...trip })),
    );
    return id;
  }
}
