import { File, UploadType } from 'expo-file-system';

import type { Transport } from './types';

/**
 * A form with one file goes by expo-file-system, which reports progress. All else goes by Expo's
 * fetch, which takes several `File` parts but reports none.
 */
export const transport = (async (url, { onProgress, ...request }) => {
  const parameters: Record<string, string> = {};
  const files: { fieldName: string; file: Blob }[] = [];
  if (request.body instanceof FormData) {
    request.body.forEach((value, fieldName) => {
      if (typeof value === 'string') parameters[fieldName] = value;
      else files.push({ fieldName, file: value });
    });
  }
  const [first] = files;
  if (files.length > 1 || !(first?.file instanceof File)) return fetch(url, request);

  const { body, status } = await first.file.upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: first.fieldName,
    parameters,
    headers: request.headers,
    signal: request.signal,
    // An iOS background session would wait for a connection rather than say that there is none.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) =>
      totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
  });
  return new Response(body || null, { status });
}) satisfies Transport;

export const defaultServer: string | null = process.env.EXPO_PUBLIC_API_URL || null;
