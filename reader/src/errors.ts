import type { ErrorCode } from '@capazo/core/api';
import { LIMITS } from '@capazo/core/entities';

export type InputErrorCode = Extract<
  ErrorCode,
  'unsupported_file' | 'file_too_large' | `too_many_${string}`
>;

/** The fault lies in the files given, so reading them again would not help. */
export class InputError extends Error {
  override readonly name = 'InputError';
  readonly code: InputErrorCode;

  constructor(code: InputErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export const tooManyLines = (): InputError =>
  new InputError('too_many_lines', `A receipt can have at most ${LIMITS.linesPerReceipt} lines.`);
