import { randomUUID } from 'node:crypto';

import { AndroidStorage, createTestPlatform } from '@/dev/memory-platform';
import { orderedDisk } from '@/services/storage/orderedDisk';
import { confirmReceipt, queueScan, register, signIn, syncNow } from '@/store';
import { createAppStore } from '@/store/createAppStore';

import { photoOf, reviewed } from './receipts';

export const newLogin = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });

export const errorReply = (status, code) =>
  Response.json({ error: { code, message: code } }, { status });

/** What can befall a request. Each is given a way to send it on to the server. */
export const FAULTS = {
  none: (send) => send(),
  lostRequest: () => Promise.reject(new TypeError('Network request failed')),
  lostReply: async (send) => {
    await (await send()).arrayBuffer();
    return FAULTS.lostRequest();
  },
  serverError: async () => errorReply(500, 'internal'),
  captivePortal: async () =>
    new Response('<h1>Join our wifi</h1>', { headers: { 'Content-Type': 'text/html' } }),
};

/** The app's real store on a phone in memory, with a network that a test can meddle with. */
export class Device {
  /** How far its clock is out. */
  skew = 0;
  /** Every request so far, such as `POST /sync`. */
  requests = [];
  /** Decides what becomes of each request. */
  meddle = FAULTS.none;

  constructor(server, overrides = {}) {
    this.phone = createTestPlatform({
      defaultServer: server.url,
      now: () => server.clock.now() + this.skew,
      transport: (url, request) => {
        const route = `${request.method} ${new URL(url).pathname}`;
        this.requests.push(route);
        return this.meddle(() => server.transport(url, request), route, request);
      },
      ...overrides,
    });
  }

  static async open(server, overrides) {
    const device = new Device(server, overrides);
    await device.start();
    return device;
  }

  /** Signed in to a new account, or to the account of the given login. */
  static async signedIn(server, login, overrides) {
    const device = await Device.open(server, overrides);
    await device.enter(login);
    return device;
  }

  get state() {
    return this.app.store.getState();
  }

  run(thunk) {
    return this.app.store.dispatch(thunk);
  }

  async start() {
    this.app = createAppStore({ ...this.phone });
    await this.app.ready;
    await this.run((_dispatch, _getState, { persistence }) => persistence.loaded);
  }

  async enter(login) {
    this.login = login ?? newLogin();
    await this.run(login ? signIn(login) : register({ ...this.login, locale: 'en' }));
    await this.sync();
    await this.saved();
  }

  /** Starts again from what is on disk this instant, as after a kill. */
  async restart() {
    const killed = this.phone.storage;
    const storage = new AndroidStorage(killed.values);
    killed.writesLeft = 0;
    this.app.close();
    this.phone = { ...this.phone, storage, disk: orderedDisk(storage), reported: [] };
    this.phone.reportError = this.phone.reported.push.bind(this.phone.reported);
    await this.start();
  }

  saved() {
    return this.run((_dispatch, _getState, { persistence }) => persistence.saved());
  }

  sync() {
    return this.run(syncNow());
  }

  /** Applies a fault to the next request of one route. */
  once(wanted, fault) {
    this.meddle = (send, route, request) => {
      if (route !== wanted) return send();
      this.meddle = FAULTS.none;
      return fault(send, request);
    };
  }

  count(route) {
    return this.requests.filter((request) => request === route).length;
  }

  async typeIn(total, details) {
    const id = randomUUID();
    await this.edit(id, total, details);
    return id;
  }

  edit(id, total, details) {
    return this.run(confirmReceipt(id, reviewed(total, details)));
  }

  scan(note) {
    return this.run(queueScan([this.phone.pick(photoOf(note))]));
  }
}
