import type { ErrorCode } from '@capazo/core/api';
import type { Instant } from '@capazo/core/time';

interface Timing {
  resetAt?: Instant;
  retryAfterSeconds?: number;
}

/** A refusal that the API answers with. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly timing: Timing = {},
  ) {
    super(message);
  }
}

/** A fault that whoever runs the server can put right. The command prints it with no stack. */
export class SetupError extends Error {}

export const accountDeleted = () => new ApiError('account_deleted', 'This account was deleted.');

/** The `code` of a system or library error, such as `ENOENT`. */
export const codeOf = (error: unknown): string | undefined =>
  error instanceof Error && 'code' in error ? String(error.code) : undefined;
