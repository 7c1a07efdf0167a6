import type { ErrorCode } from '@capazo/core/api';
import type { Instant } from '@capazo/core/time';

/** Thrown to answer with one of the API's errors. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly resetAt: Instant | undefined;

  constructor(code: ErrorCode, resetAt?: Instant) {
    super(code);
    this.code = code;
    this.resetAt = resetAt;
  }
}
