import { randomUUID } from 'node:crypto';

import * as wire from '@capazo/core/api';
import { LIMITS } from '@capazo/core/entities';
import { NOT_A_RECEIPT } from '@capazo/core/extraction';
import { COLLECTIONS, encodeRecord } from '@capazo/core/sync';
import { instantOf } from '@capazo/core/time';
import JSZip from 'jszip';
import { z } from 'zod';

import type { Transport, TransportRequest } from '@/services/api/types';

import { Accounts, userOf, type Account } from './accounts';
import { Refusal } from './refusal';
import type { Read, Upload } from './scans';

const LINK_MS = 5 * 60_000;
const ID_IN_PATH = /[0-9a-f-]{36}/;

const batchSchema = z.partialRecord(z.enum(COLLECTIONS), z.array(z.unknown()));

export interface MemoryApiOptions {
  /** By default nothing is a receipt. */
  read?: Read;
  now?: () => number;
}

interface Asked {
  body: unknown;
  /** The id in the path, where there is one. */
  id: string;
  query: URLSearchParams;
  account: () => Account;
}

const empty = (status: number) => new Response(null, { status });

const file = (body: BodyInit, type: string, status = 200) =>
  new Response(body, { status, headers: { 'Content-Type': type } });

const json = (body: unknown, status = 200) =>
  file(JSON.stringify(body), 'application/json', status);

async function uploadOf(form: unknown): Promise<Upload> {
  if (!(form instanceof FormData)) throw new Refusal('invalid_request');
  const images = form.getAll('image').filter((part) => typeof part !== 'string');
  return {
    id: z.guid().parse(form.get('id')),
    imageHash: z.string().parse(form.get('imageHash')),
    files: await Promise.all(images.map(async (it) => new Uint8Array(await it.arrayBuffer()))),
  };
}

async function archiveOf({ ledger, scans }: Account): Promise<Response> {
  const receipts = ledger.receipts().filter((receipt) => !receipt.deleted);
  const zip = new JSZip();
  zip.file('receipts.json', JSON.stringify(receipts.map((it) => encodeRecord('receipts', it))));
  for (const { id } of receipts) {
    scans.files
      .get(id)
      ?.forEach((bytes, index) => zip.file(`images/${id}-${index + 1}.jpg`, bytes));
  }
  return file(await zip.generateAsync({ type: 'arraybuffer' }), 'application/zip');
}

/** The server's API, answered from memory. Give its `transport` to the app in place of `fetch`. */
export function createMemoryApi(options: MemoryApiOptions = {}) {
  const { read = () => NOT_A_RECEIPT, now: clock = () => Date.now() } = options;
  const now = () => instantOf(clock());
  const accounts = new Accounts(now);
  const links = new Map<string, { bytes: Uint8Array<ArrayBuffer>; expiry: number }>();

  function push({ id, ledger, scans }: Account, body: unknown) {
    const batch = batchSchema.parse(body);
    if (Object.values(batch).flat().length > LIMITS.syncRecords)
      throw new Refusal('batch_too_large');
    const results = COLLECTIONS.flatMap((collection) =>
      (batch[collection] ?? []).map((record) => ledger.offer(collection, record, id, now())),
    );
    scans.settleDuplicates();
    return { results, ...scans.allowance() };
  }

  function linkImages({ ledger, scans }: Account, id: string) {
    const files = scans.files.get(id);
    if (!files || ledger.read('receipts', id)?.deleted) throw new Refusal('not_found');
    const expiry = clock() + LINK_MS;
    const urls = files.map((bytes) => {
      const token = randomUUID();
      links.set(token, { bytes, expiry });
      return `/images/${token}`;
    });
    return { url: urls[0], urls, expiresAt: instantOf(expiry) };
  }

  // A route answers with a response, with JSON, or with nothing for a 204.
  const routes: Record<string, (asked: Asked) => unknown> = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/register': ({ body }) => accounts.register(wire.registrationSchema.parse(body)),
    'POST /auth/login': ({ body }) => accounts.login(wire.loginSchema.parse(body)),
    'POST /auth/refresh': ({ body }) =>
      accounts.refresh(wire.refreshSchema.parse(body).refreshToken),
    'POST /auth/logout': ({ body }) => accounts.logout(wire.refreshSchema.parse(body).refreshToken),
    'POST /auth/reset': ({ body }) => {
      accounts.requestReset(wire.resetRequestSchema.parse(body).email);
      return empty(202);
    },
    'POST /auth/reset/confirm': ({ body }) => {
      const { token, password } = wire.resetConfirmationSchema.parse(body);
      accounts.confirmReset(token, password);
    },
    'POST /account/password': ({ account, body }) => {
      const { currentPassword, password } = wire.passwordChangeSchema.parse(body);
      return accounts.changePassword(account(), currentPassword, password);
    },
    'DELETE /account': ({ account }) => void (account().deleted = true),
    'GET /sync': ({ account, query }) => ({
      ...account().ledger.pageAfter(Number(query.get('since'))),
      ...account().scans.allowance(),
      serverTime: now(),
    }),
    'POST /sync': ({ account, body }) => push(account(), body),
    'POST /receipts': async ({ account, body }) =>
      account().scans.submit(userOf(account()), await uploadOf(body), read),
    'GET /receipts/:id/image-url': ({ account, id }) => linkImages(account(), id),
    'GET /images/:id': ({ id }) => {
      const link = links.get(id);
      if (!link || link.expiry <= clock()) throw new Refusal('invalid_link');
      return file(link.bytes, 'image/jpeg');
    },
    'GET /export': ({ account }) => archiveOf(account()),
  };

  async function answer(url: URL, { method, headers, body }: TransportRequest) {
    const route = routes[`${method} ${url.pathname.replace(ID_IN_PATH, ':id')}`];
    if (!route) throw new Refusal('not_found');
    const reply = await route({
      body: typeof body === 'string' ? JSON.parse(body) : body,
      id: ID_IN_PATH.exec(url.pathname)?.[0] ?? '',
      query: url.searchParams,
      account: () => accounts.authenticate(headers.Authorization?.replace('Bearer ', '') ?? ''),
    });
    if (reply instanceof Response) return reply;
    return reply === undefined ? empty(204) : json(reply);
  }

  const transport: Transport = (url, request) =>
    answer(new URL(url), request).catch((error: unknown) => {
      const refusal = error instanceof z.ZodError ? new Refusal('invalid_request') : error;
      if (!(refusal instanceof Refusal)) throw error;
      const { code, resetAt } = refusal;
      return json({ error: { code, message: code }, resetAt }, wire.ERROR_STATUS[code]);
    });

  return { transport, inbox: accounts.inbox };
}
