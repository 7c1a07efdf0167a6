import { threadId } from 'node:worker_threads';

export default function perform({ name }) {
  if (name === 'crash') process.exit(1);
  if (name === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return { output: threadId };
}
