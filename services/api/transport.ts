import type { Transport } from './types';

/** Expo's fetch streams answers and uploads `File` parts, but reports no progress. */
export const transport = ((url, { onProgress, ...request }) =>
  fetch(url, request)) satisfies Transport;

export const defaultServer: string | null = process.env.EXPO_PUBLIC_API_URL || null;
