import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { InputError } from '../errors';
import type { Models } from '../text/models/prepare';
import type { Input, Output, Reply, TaskName } from './worker';

type Run = <Name extends TaskName>(name: Name, ...input: Input<Name>) => Promise<Output<Name>>;

export interface Pool {
  size: number;
  run: Run;
  /** Runs a task on a thread that ends once idle: WebAssembly gives memory back no other way. */
  runAside: Run;
  close(): Promise<void>;
}

/** Each holds its own copy of the models, and one photo has too little work for more. */
const MOST_WORKERS = 4;
/** Only Linux keeps a niceness for each thread. */
const NICENESS = process.platform === 'linux' ? 10 : 0;
/** Left alone, V8 grows each thread's space for new objects to four times this. */
const YOUNG_HEAP_MB = 12;
const STUCK_AFTER_MS = 60_000;
/** The time allowed is counted in several checks, so that waking from sleep uses up only one. */
const CHECKS = 4;
const EXIT_WAIT_MS = 5000;

const ENTRY = new URL(
  import.meta.url.endsWith('.ts') ? './from-source.mjs' : './worker.mjs',
  import.meta.url,
);

/** Piscina replaces a thread that dies, and ends and replaces one whose task is aborted. */
function runUnlessStuck(threads: Piscina, task: object, stuckAfterMs: number): Promise<unknown> {
  const stuck = new AbortController();
  let checks = 0;
  const watch = setInterval(() => {
    if (++checks === CHECKS) stuck.abort();
  }, stuckAfterMs / CHECKS);
  return threads.run(task, { signal: stuck.signal }).finally(() => clearInterval(watch));
}

/** ONNX Runtime aborts the whole process if a thread is ended in the middle of a run. */
function waitUntilIdle(busy: Int32Array): void {
  for (let tasks = Atomics.load(busy, 0); tasks > 0; tasks = Atomics.load(busy, 0)) {
    if (Atomics.wait(busy, 0, tasks, EXIT_WAIT_MS) === 'timed-out') return;
  }
}

interface Options {
  models: Models;
  lowPriority?: boolean;
  entry?: URL;
  stuckAfterMs?: number;
}

/** Starts the worker threads, and resolves once each has its models loaded. */
export async function createPool(options: Options): Promise<Pool> {
  const { models, lowPriority, entry = ENTRY, stuckAfterMs = STUCK_AFTER_MS } = options;
  const size = Math.min(availableParallelism(), MOST_WORKERS);
  const thread = {
    filename: entry.href,
    execArgv: [],
    niceIncrement: lowPriority ? NICENESS : 0,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
  };
  const steady = new Piscina({ ...thread, minThreads: size, maxThreads: size, workerData: models });
  const aside = new Piscina({ ...thread, minThreads: 0, maxThreads: 1, idleTimeout: 0 });
  const busy = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const beforeExit = () => waitUntilIdle(busy);
  process.on('exit', beforeExit);

  function runOn(threads: Piscina): Run {
    // Tasks wait here and not in Piscina, so that waiting does not count as being stuck.
    const whenFree = pLimit(threads.maxThreads);
    return async <Name extends TaskName>(
      name: Name,
      ...input: Input<Name>
    ): Promise<Output<Name>> => {
      const reply = (await whenFree(() => {
        Atomics.add(busy, 0, 1);
        return runUnlessStuck(threads, { name, input, busy }, stuckAfterMs);
      })) as Reply<Name>;
      if ('refusal' in reply) throw new InputError(reply.refusal.code, reply.refusal.message);
      return reply.output;
    };
  }

  const run = runOn(steady);
  await Promise.all(steady.threads.map(() => run('warmUp')));
  return {
    size,
    run,
    runAside: runOn(aside),
    async close() {
      await Promise.all([steady.close(), aside.close()]);
      process.off('exit', beforeExit);
    },
  };
}
