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
/** For what the server must first read, draw or erase. */
const SLOW_WORK_MS = 2 * MINUTE_MS;
const EXPORT_MS = 120 * MINUTE_MS;

const someRecordsSchema = recordsSchema.partial();

function formOf({ id, imageHash, files }: ScanUpload): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('imageHash', imageHash);
  for (const file of files) form.append('image', file);
  return form;
}

export function createAccountApi(endpoint: AccountEndpoint): AccountApi {
  const authorized = createAuthorizer(endpoint);

  return {
    pull: (cursor) =>
      authorized.send({
        method: 'GET',
        path: cursor === null ? '/sync' : `/sync?since=${encodeURIComponent(cursor)}`,
        read: json(pullReplySchema),
      }),

    push: (records) =>
      authorized.send({
        method: 'POST',
        path: '/sync',
        json: someRecordsSchema.encode(records),
        read: json(pushReplySchema),
      }),

    uploadScan: (scan) =>
      authorized.send({
        method: 'POST',
        path: '/receipts',
        form: formOf(scan),
        answerMs: SLOW_WORK_MS,
        onProgress: scan.onProgress,
        read: json(scanReplySchema),
      }),

    imageLinks: (receiptId) =>
      authorized.send({
        method: 'GET',
        path: `/receipts/${receiptId}/image-url`,
        answerMs: SLOW_WORK_MS,
        read: json(imageLinksSchema),
      }),

    // One picture that will not come says nothing about the connection.
    image: (link) =>
      send(
        { ...endpoint, onReach: undefined },
        {
          method: 'GET',
          path: link,
          read: (response) => ofType('image/', response).arrayBuffer(),
        },
      ),

    exportPart: (part, read) =>
      authorized.send({
        method: 'GET',
        path: `/export?part=${part}`,
        answerMs: SLOW_WORK_MS,
        downloadMs: EXPORT_MS,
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

    deleteAccount: () =>
      authorized.send({
        method: 'DELETE',
        path: '/account',
        answerMs: SLOW_WORK_MS,
        read: status(204),
      }),
  };
}
