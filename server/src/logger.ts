import {
  pino,
  stdTimeFunctions,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

import { codeOf } from './errors';

/** An error's message can quote an address or a receipt, so only its kind and place are logged. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm);
  return { type: error.name, code: codeOf(error), frames };
}

export const createLogger = (
  level: LevelWithSilent,
  to: DestinationStream = process.stderr,
): Logger =>
  pino(
    { level, base: null, timestamp: stdTimeFunctions.isoTime, serializers: { err: describeError } },
    to,
  );
