import { spawnSync } from 'node:child_process';

import { expect, it, onTestFinished } from 'vitest';

import { sainsburysRows } from '@/dev/receipts/invented';
import { renderReceipt } from '@/dev/receipts/render';
import { createPool } from '@/reader/src/workers/pool';

const FAULTY = new URL('./support/faulty-worker.mjs', import.meta.url);
const PATIENCE_MS = 5000;

it.each(['crash', 'hang'])('replaces workers that %s', async (fault) => {
  const pool = await createPool({ entry: FAULTY, stuckAfterMs: PATIENCE_MS });
  onTestFinished(() => pool.close());
  const onEach = (task) => Array.from({ length: pool.size }, () => pool.run(task));

  const before = await Promise.all(onEach('identify'));
  const faults = await Promise.allSettled(onEach(fault));
  const after = await Promise.all(onEach('identify'));

  expect(faults.map(({ status }) => status)).toEqual(Array(pool.size).fill('rejected'));
  expect(after.filter((thread) => before.includes(thread))).toEqual([]);
});

it.each([
  ['after close()', 'await reading; await reader.close();'],
  ['when never closed', 'await reading;'],
  ['when closed in the middle of a read', 'await setTimeout(100); await reader.close();'],
  ['when told to in the middle of a read', 'await setTimeout(100); process.exit(0);'],
])('lets the process end cleanly %s', async (_, ending) => {
  const program = `
    import { buffer } from 'node:stream/consumers';
    import { setTimeout } from 'node:timers/promises';
    import { createReader } from '@capazo/reader';
    const reader = await createReader();
    const reading = reader.read([await buffer(process.stdin)]).catch(() => {});
    ${ending}`;
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '--eval', program],
    { input: await renderReceipt(sainsburysRows('2026-03-14')), encoding: 'utf8' },
  );
  expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
});
