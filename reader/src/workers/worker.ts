import { Console } from 'node:console';

import { InputError, type InputErrorCode } from '../errors';
import * as tasks from './tasks';

// The decoders log their complaints, and standard output belongs to the program's results.
globalThis.console = new Console(process.stderr);

type Tasks = typeof tasks;
export type TaskName = keyof Tasks;
export type Input<Name extends TaskName> = Parameters<Tasks[Name]>;
export type Output<Name extends TaskName> = Awaited<ReturnType<Tasks[Name]>>;

/** An error loses its class and code between threads, so a refusal travels as plain data. */
export type Reply<Name extends TaskName> =
  { output: Output<Name> } | { refusal: { code: InputErrorCode; message: string } };

const handlers: {
  [Name in TaskName]: (...input: Input<Name>) => Output<Name> | Promise<Output<Name>>;
} = tasks;

export default async function perform<Name extends TaskName>(task: {
  name: Name;
  input: Input<Name>;
  /** The number of tasks under way, which the main thread can read even as it exits. */
  busy: Int32Array;
}): Promise<Reply<Name>> {
  try {
    return { output: await handlers[task.name](...task.input) };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  } finally {
    Atomics.sub(task.busy, 0, 1);
    Atomics.notify(task.busy, 0);
  }
}
