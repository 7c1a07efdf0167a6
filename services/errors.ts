import { ERROR_STATUS, type ErrorCode } from '@capazo/core/api';
import type { Instant } from '@capazo/core/time';

const DEVICE_CODES = [
  'offline',
  'unreachable',
  'storage_full',
  'storage_unreadable',
  'newer_release',
  'photo_missing',
  'no_server',
  'invalid_address',
  'insecure_address',
  'not_capazo',
  'unknown',
] as const;

/** The server's codes, and what can go wrong on the device. */
export type AppErrorCode = ErrorCode | (typeof DEVICE_CODES)[number];

const CODES = new Set<unknown>([...Object.keys(ERROR_STATUS), ...DEVICE_CODES]);
const isKnown = (code: unknown): code is AppErrorCode => CODES.has(code);

/** A newer server may send a code that this release has no words for. */
export const knownCode = (code: unknown): AppErrorCode => (isKnown(code) ? code : 'unknown');

interface Details {
  cause?: unknown;
  /** The HTTP status, where the server answered. */
  status?: number;
  resetAt?: Instant;
}

export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;
  readonly details: Details;

  constructor(code: AppErrorCode, details: Details = {}) {
    super(code, { cause: details.cause });
    this.code = code;
    this.details = details;
  }
}

export const errorCodeOf = (error: unknown): AppErrorCode =>
  error instanceof AppError ? error.code : 'unknown';

/** Gives a library's error a code, and leaves one that already has a code alone. */
export const coded = (code: AppErrorCode, error: unknown): AppError =>
  error instanceof AppError ? error : new AppError(code, { cause: error });
