import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { InputError } from '../errors';
import type { Input, Output, Reply, TaskName } from './worker';

const MOST_WORKERS = 4;

export interface Pool {
  size: number;
  run<Name extends TaskName>(name: Name, ...input: Input<Name>): Promise<Output<Name>>;
  close(): Promise<void>;
}

const entry = import.meta.url.endsWith('.ts') ? './from-source.mjs' : './worker.mjs';

export async function createPool(): Promise<Pool> {
  const size = Math.min(availableParallelism(), MOST_WORKERS);
  const threads = new Piscina({
    filename: new URL(entry, import.meta.url).href,
    minThreads: size,
    maxThreads: size,
  });

  async function run<Name extends TaskName>(name: Name, ...input: Input<Name>) {
    const reply = (await threads.run({ name, input })) as Reply<Name>;
    if ('refusal' in reply) throw new InputError(reply.refusal.code, reply.refusal.message);
    return reply.output;
  }

  await Promise.all(threads.threads.map(() => run('warmUp')));
  return { size, run, close: () => threads.close() };
}
