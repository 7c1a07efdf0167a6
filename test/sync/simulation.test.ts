import { COLLECTIONS } from '@capazo/core/sync';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { deleteReceipt, saveRecords, selectReceipts, selectUser, updatePreferences } from '@/store';

import { Device, FAULTS } from './support/device';
import { noteIn, read } from './support/receipts';
import { DAY, HOUR, MINUTE, startRealServer } from './support/server';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const PRODUCTS = ['Rye bread', 'Plum jam', 'Goat cheese'];

const device = fc.nat(2);
const stepOf = (act, fields = {}) => fc.record({ act: fc.constant(act), device, ...fields });
const change = fc.record({
  act: fc.constantFrom('typeIn', 'scan', 'edit', 'edit', 'edit', 'remove', 'rename', 'prefer'),
  device,
  pick: fc.nat(2),
});
const fault = fc.constantFrom('none', 'none', 'none', 'lostReply', ...Object.keys(FAULTS));
/** What happens to one request, and what people do while its answer is on the way. */
const trip = fc.record({
  fault,
  meanwhile: fc.array(fc.oneof(change, stepOf('sync', { trips: fc.constant([]) })), {
    maxLength: 2,
  }),
  killed: fc.nat(9).map((roll) => roll === 9),
});
const hoursOut = fc.integer({ min: -13, max: 13 });
const step = fc.oneof(
  { weight: 10, arbitrary: change },
  { weight: 8, arbitrary: stepOf('sync', { trips: fc.array(trip, { maxLength: 4 }) }) },
  { weight: 2, arbitrary: stepOf('restart') },
  { weight: 1, arbitrary: stepOf('wait', { ms: fc.constantFrom(20 * MINUTE, DAY) }) },
  { weight: 1, arbitrary: stepOf('setClock', { hoursOut }) },
);

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());

/** Every write leaves a mark of its own, so the final state tells which one won. */
const MARKS = {
  receipts: (receipt) => `${receipt.state === 'confirmed' && receipt.total} ${receipt.deleted}`,
  products: (product) => product.displayName,
  users: (user) => user.pushToken,
};

/** Three devices of one account, and a log of what their users did. */
class Household {
  serial = 0;
  writes = new Map();
  receiptIds = [];
  scanIds = [];
  syncing = new Set();

  async moveIn(clocks) {
    this.devices = [];
    for (const hours of clocks) {
      const device = await Device.open(server);
      device.skew = hours * HOUR;
      await device.enter(this.devices[0]?.login);
      this.devices.push(device);
    }
  }

  async play({ act, device, ...details }) {
    server.clock.pass(1000);
    await this[act](this.devices[device], details);
  }

  async write(device, kind, id, work) {
    const markNow = () => device.state[kind][id] && MARKS[kind](device.state[kind][id]);
    const over = markNow();
    const knewTime = device.state.sync.clockOffset + device.skew === 0;
    await work();
    const log = this.writes.get(id) ?? { kind, writes: [] };
    log.writes.push({ mark: markNow(), over, knewTime });
    this.writes.set(id, log);
  }

  async typeIn(device, { pick }) {
    const id = device.phone.newId();
    this.receiptIds.push(id);
    const details = { product: PRODUCTS[pick] };
    await this.write(device, 'receipts', id, () => device.edit(id, ++this.serial, details));
  }

  async scan(device) {
    const id = await device.scan({ total: ++this.serial });
    this.receiptIds.push(id);
    this.scanIds.push(id);
  }

  /** One of the first few, so that devices often pick the same. */
  visible(device, pick) {
    const ids = this.receiptIds.filter((id) => device.state.receipts[id]?.deleted === false);
    return ids[pick % ids.length];
  }

  async edit(device, { pick }) {
    const id = this.visible(device, pick);
    if (id) await this.write(device, 'receipts', id, () => device.edit(id, ++this.serial));
  }

  async remove(device, { pick }) {
    const id = this.visible(device, pick);
    if (id) await this.write(device, 'receipts', id, () => device.run(deleteReceipt(id)));
  }

  async rename(device) {
    const [id] = Object.keys(device.state.products).sort();
    if (!id) return;
    const updatedAt = new Date(device.phone.now()).toISOString();
    const products = [
      { ...device.state.products[id], displayName: `No ${++this.serial}`, updatedAt },
    ];
    await this.write(device, 'products', id, () => device.run(saveRecords({ products })));
  }

  async prefer(device) {
    const change = updatePreferences({ pushToken: String(++this.serial) });
    await this.write(device, 'users', selectUser(device.state).id, () => device.run(change));
  }

  async sync(device, { trips }) {
    if (this.syncing.has(device)) return;
    this.syncing.add(device);
    const left = [...trips];
    const mishaps = [];
    device.meddle = async (send) => {
      const { fault = 'none', meanwhile = [], killed } = left.shift() ?? {};
      const answer = FAULTS[fault](send);
      await answer.catch(() => {});
      try {
        for (const step of meanwhile) await this.play(step);
        if (killed) await device.restart();
      } catch (error) {
        mishaps.push(error);
      }
      return answer;
    };
    await device.sync().catch((error) => expect(error.name, error.stack).toBe('AppError'));
    expect(mishaps).toEqual([]);
    device.meddle = FAULTS.none;
    this.syncing.delete(device);
  }

  restart = (device) => device.restart();
  wait = (_device, { ms }) => server.clock.pass(ms);
  setClock = (device, { hoursOut }) => void (device.skew = hoursOut * HOUR);

  /** The network mends, and enough days pass for every scan to get under the limit. */
  async settle() {
    for (let day = 0; day <= this.scanIds.length / 10 + 1; day++) {
      server.clock.pass(DAY);
      for (const device of this.devices) await device.sync();
    }
  }
}

/**
 * The last write by true time wins, whatever the clocks say. Where a clock was changed and the
 * device has not heard from the server since, any write may win that no other was made on top of.
 */
function rightfulWinners(writes) {
  if (writes.every((write) => write.knewTime)) return [writes.at(-1).mark];
  return writes.map(({ mark }) => mark).filter((mark) => !writes.some(({ over }) => over === mark));
}

const recordsOf = ({ state }) => Object.fromEntries(COLLECTIONS.map((kind) => [kind, state[kind]]));

async function runSchedule(clocks, steps) {
  const reads = [];
  server.read = (files) => {
    reads.push(noteIn(files[0]).total);
    return read(files);
  };
  const household = new Household();
  await household.moveIn(clocks);
  for (const step of steps) await household.play(step);
  await household.settle();

  const newcomer = await Device.signedIn(server, household.devices[0].login);
  const truth = recordsOf(newcomer);
  for (const device of household.devices) {
    expect(device.state.outbox).toEqual({});
    expect(recordsOf(device)).toEqual(truth);
    expect(device.phone.reported).toEqual([]);
    device.app.close();
  }
  expect(Object.keys(truth.receipts).sort()).toEqual(household.receiptIds.toSorted());
  expect(reads, 'each photo is read at most once').toEqual([...new Set(reads)]);
  for (const [id, { kind, writes }] of household.writes) {
    expect(rightfulWinners(writes)).toContain(MARKS[kind](truth[kind][id]));
  }
  for (const { id, state, imageKey } of selectReceipts(newcomer.state)) {
    expect(['review', 'confirmed']).toContain(state);
    // Deleting removes a photo that was not sent yet, though a later edit brings the receipt back.
    if (household.writes.get(id)?.writes.some(({ mark }) => mark.endsWith('true'))) continue;
    expect(imageKey !== null, 'the server has the photo').toBe(household.scanIds.includes(id));
  }
}

test(
  `three devices converge and lose nothing over ${SCHEDULES} random schedules`,
  { timeout: Math.max(5, SCHEDULES / 10) * MINUTE },
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.tuple(hoursOut, hoursOut, hoursOut),
        fc.array(step, { maxLength: 50, size: 'max' }),
        runSchedule,
      ),
      { numRuns: SCHEDULES, seed: SEED },
    ),
);
