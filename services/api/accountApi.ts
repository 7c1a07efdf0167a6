import {
  imageLinksSchema,
  pullReplySchema,
  pushReplySchema,
  recordsSchema,
  scanReplySchema,
  tokensSchema,
} from '@capazo/core/api';

import { createAuthorizer, type AccountEndpoint } from './authorize';
import { json, ofType, send, status } from './http';
import type { AccountApi, ScanUpload } from './types';

const MINUTE_MS = 60_000;
const TRANSFER_TIMEOUT_MS = MINUTE_MS;
const READING_TIMEOUT_MS = 2 * MINUTE_MS;
const EXPORT_TIMEOUT_MS = 120 * MINUTE_MS;
/** The slowest upload that is still waited for: one bar of signal at the back of a shop. */
const SLOWEST_BYTES_PER_MS = 10;

const someRecordsSchema = recordsSchema.partial();

function formOf({ id, imageHash, files }: ScanUpload): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('imageHash', imageHash);
  for (const file of files) form.append('image', file);
  return form;
}

const uploadTimeout = (files: Blob[]) =>
  READING_TIMEOUT_MS + files.reduce((bytes, file) => bytes + file.size, 0) / SLOWEST_BYTES_PER_MS;

export function createAccountApi(endpoint: AccountEndpoint): AccountApi {
  const authorized = createAuthorizer(endpoint);

  return {
    pull: (cursor) =>
      authorized.send({
        method: 'GET',
        path: cursor === null ? '/sync' : `/sync?since=${encodeURIComponent(cursor)}`,
        timeoutMs: TRANSFER_TIMEOUT_MS,
        read: json(pullReplySchema),
      }),

    push: (records) =>
      authorized.send({
        method: 'POST',
        path: '/sync',
        json: someRecordsSchema.encode(records),
        timeoutMs: TRANSFER_TIMEOUT_MS,
        read: json(pushReplySchema),
      }),

    uploadScan: (scan) =>
      authorized.send({
        method: 'POST',
        path: '/receipts',
        form: formOf(scan),
        timeoutMs: uploadTimeout(scan.files),
        onProgress: scan.onProgress,
        read: json(scanReplySchema),
      }),

    imageLinks: (receiptId) =>
      authorized.send({
        method: 'GET',
        path: `/receipts/${receiptId}/image-url`,
        read: json(imageLinksSchema),
      }),

    // One picture that will not come says nothing about the connection.
    image: (link) =>
      send(
        { ...endpoint, onReach: undefined },
        {
          method: 'GET',
          path: link,
          timeoutMs: TRANSFER_TIMEOUT_MS,
          read: (response) => ofType('image/', response).arrayBuffer(),
        },
      ),

    exportPart: (part, read) =>
      authorized.send({
        method: 'GET',
        path: `/export?part=${part}`,
        timeoutMs: EXPORT_TIMEOUT_MS,
        read: (response) =>
          read(
            ofType('application/zip', response),
            Number(response.headers.get('X-Export-Parts') ?? 1),
          ),
      }),

    async changePassword(change) {
      await authorized.sendForTokens({
        method: 'POST',
        path: '/account/password',
        json: change,
        read: json(tokensSchema),
      });
    },

    deleteAccount: () => authorized.send({ method: 'DELETE', path: '/account', read: status(204) }),
  };
}
