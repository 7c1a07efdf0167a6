import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import type { Settings } from '../settings';

const isWildcard = (host: string) => host === '0.0.0.0' || host === '::';

export const isLoopback = (host: string): boolean => /^(localhost|::1|127(\.\d+){3})$/.test(host);

/** Home routers give out 192.168 and 10 addresses. Others tend to belong to containers or a VPN. */
const isLikelyVirtual = (address: string) => !/^(192\.168|10)\./.test(address);

const urlOf = (host: string, port: number) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/** Where this machine reaches the server. */
export const localUrl = ({ host, port }: Settings): string =>
  urlOf(isWildcard(host) ? '127.0.0.1' : host, port);

/** Where other devices on the network reach the server. */
export function networkUrls({ host, port }: Settings): string[] {
  if (!isWildcard(host)) return isLoopback(host) ? [] : [urlOf(host, port)];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .sort((a, b) => Number(isLikelyVirtual(a.address)) - Number(isLikelyVirtual(b.address)))
    .map(({ address }) => urlOf(address, port));
}

/** The address to give to people. It comes from the settings alone, never from a request. */
export const publicUrl = (settings: Settings): string =>
  settings.publicUrl ?? networkUrls(settings)[0] ?? localUrl(settings);
