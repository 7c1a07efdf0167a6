import { z } from 'zod';

import { instantSchema } from '../time';

/** Every error that the API answers with, and its HTTP status. Clients act by code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  hash_mismatch: 400,
  invalid_reset_token: 400,
  wrong_password: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  account_deleted: 403,
  invalid_link: 403,
  not_found: 404,
  email_taken: 409,
  file_too_large: 413,
  too_many_pixels: 413,
  too_many_photos: 413,
  too_many_pages: 413,
  too_many_lines: 413,
  batch_too_large: 413,
  unsupported_file: 415,
  daily_limit: 429,
  rate_limited: 429,
  internal: 500,
  extraction_failed: 502,
  busy: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is any string, so that an app can still show an error from a newer server. */
export const errorSchema = z.object({ code: z.string(), message: z.string() });

export const errorReplySchema = z.object({
  error: errorSchema,
  resetAt: instantSchema.optional(),
});
