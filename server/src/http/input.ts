import express, { type Request, type RequestHandler } from 'express';
import type { z } from 'zod';

import { ApiError } from '../errors';

const FORM_BYTES = 16 * 1024;
const ISSUES_SHOWN = 3;

export const jsonBody = (limit = FORM_BYTES): RequestHandler => express.json({ limit });

/** Parses what a client sent, or refuses it with the names of the fields at fault. */
export function validated<Schema extends z.ZodType>(
  schema: Schema,
  sent: unknown,
): z.output<Schema> {
  const result = schema.safeParse(sent);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, ISSUES_SHOWN)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new ApiError('invalid_request', faults.join('; '));
}

/** The device's zone. One that this server does not know counts as UTC and locks nobody out. */
export function timeZoneOf(req: Request): string {
  try {
    const timeZone = req.get('X-Time-Zone') ?? 'UTC';
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}
