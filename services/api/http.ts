import { errorReplySchema } from '@capazo/core/api';
import type { z } from 'zod';

import { AppError, coded, knownCode } from '../errors';
import type { Transport } from './types';

const ANSWER_MS = 15_000;
const DOWNLOAD_MS = 120_000;
/** The slowest upload that is still waited for: one bar of signal at the back of a shop. */
const SLOWEST_BYTES_PER_MS = 10;
const PAYLOAD_TOO_LARGE = 413;

export interface Endpoint {
  server: string;
  transport: Transport;
  /** Once aborted, no call is sent and no answer is delivered. */
  signal?: AbortSignal;
  /** Told after each call whether the server answered. */
  onReach?: (reached: boolean) => void;
}

export interface Call<T> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  json?: unknown;
  form?: FormData;
  accessToken?: string;
  /** How long the answer may take to begin, beyond the time that sending needs. */
  answerMs?: number;
  /** How long it may then take to arrive whole. */
  downloadMs?: number;
  onProgress?: (fraction: number) => void;
  /** Throws on an answer that is not the server's, such as a captive portal's page. */
  read: (response: Response) => T | Promise<T>;
}

export const json =
  <T>(schema: z.ZodType<T>) =>
  async (response: Response) =>
    schema.parse(await response.json());

export const status = (expected: number) => (response: Response) => {
  if (response.status !== expected) throw new AppError('unreachable');
};

export function ofType(type: string, response: Response): Response {
  if (!response.headers.get('Content-Type')?.startsWith(type)) throw new AppError('unreachable');
  return response;
}

async function errorOf(response: Response): Promise<AppError> {
  const { status } = response;
  const reply = errorReplySchema.safeParse(await response.json().catch(() => null)).data;
  if (reply) return new AppError(knownCode(reply.error.code), { status, resetAt: reply.resetAt });
  // A proxy in front of the server has a size limit of its own, and words it in HTML.
  return status === PAYLOAD_TOO_LARGE
    ? new AppError('file_too_large', { status })
    : new AppError('unreachable');
}

const headersOf = (call: Call<unknown>): Record<string, string> => ({
  'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...(call.json !== undefined && { 'Content-Type': 'application/json' }),
  ...(call.accessToken && { Authorization: `Bearer ${call.accessToken}` }),
});

function sizeOf(body: string | FormData = ''): number {
  if (typeof body === 'string') return body.length;
  let bytes = 0;
  body.forEach((part) => (bytes += typeof part === 'string' ? part.length : part.size));
  return bytes;
}

/** Makes one call. Whatever goes wrong comes back as an `AppError`. */
export async function send<T>(endpoint: Endpoint, call: Call<T>): Promise<T> {
  const { signal, onReach } = endpoint;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const body = call.json === undefined ? call.form : JSON.stringify(call.json);
  let timer = setTimeout(abort, (call.answerMs ?? ANSWER_MS) + sizeOf(body) / SLOWEST_BYTES_PER_MS);
  const stopIfEnded = () => {
    if (signal?.aborted) throw new AppError('unauthorized');
  };
  signal?.addEventListener('abort', abort);
  try {
    stopIfEnded();
    const response = await endpoint.transport(endpoint.server + call.path, {
      method: call.method,
      headers: headersOf(call),
      body,
      signal: controller.signal,
      onProgress: call.onProgress,
    });
    clearTimeout(timer);
    timer = setTimeout(abort, call.downloadMs ?? DOWNLOAD_MS);
    if (!response.ok) throw await errorOf(response);
    const answer = await call.read(response);
    stopIfEnded();
    onReach?.(true);
    return answer;
  } catch (cause) {
    stopIfEnded();
    const error = coded('unreachable', cause);
    onReach?.(error.code !== 'unreachable' && error.code !== 'internal');
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

const PASSING_STATUSES = [401, 408, 429];

/** Whether the server turned down what was sent, so that sending it again cannot help. */
export function isRefusal(error: unknown): error is AppError {
  if (!(error instanceof AppError) || error.code === 'account_deleted') return false;
  const { status = 0 } = error.details;
  return status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);
}
