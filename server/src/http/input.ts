import { tzOffset } from '@date-fns/tz';
import express, { type Request, type RequestHandler } from 'express';
import type { z } from 'zod';

import { ApiError } from '../errors';

const FORM_BYTES = 16 * 1024;
const ISSUES_SHOWN = 3;
const WIDEST_OFFSET_MINUTES = 14 * 60;

export const jsonBody = (limit = FORM_BYTES): RequestHandler => express.json({ limit });

/** A refusal that names the fields at fault. */
export function invalidRequest({ issues }: z.ZodError): ApiError {
  const faults = issues
    .slice(0, ISSUES_SHOWN)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  return new ApiError('invalid_request', faults.join('; '));
}

/** Parses what a client sent, or refuses it. */
export function validated<Schema extends z.ZodType>(
  schema: Schema,
  sent: unknown,
): z.output<Schema> {
  const result = schema.safeParse(sent);
  if (result.success) return result.data;
  throw invalidRequest(result.error);
}

/** The device's zone. One that this server does not know counts as UTC and locks nobody out. */
export function timeZoneOf(req: Request): string {
  // In one letter case, so that the library's cache of zones stays small.
  const zone = req.get('X-Time-Zone')?.toLowerCase();
  return zone && Math.abs(tzOffset(zone, new Date())) <= WIDEST_OFFSET_MINUTES ? zone : 'UTC';
}
