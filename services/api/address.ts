import ipaddr from 'ipaddr.js';

import { AppError, coded } from '../errors';

const PRIVATE_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const PRIVATE_NAME = /^[^.]+$|\.(local|localhost|lan|home|internal|home\.arpa)$/;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HOST = /^([\p{L}\p{N}_.-]+|\[[\da-f:.]+\])$/u;
const SERVER_PORT = '4180';

function isPrivate({ hostname }: URL): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  return ipaddr.isValid(host)
    ? PRIVATE_RANGES.includes(ipaddr.process(host).range())
    : PRIVATE_NAME.test(host);
}

function parse(text: string): URL {
  try {
    const url = new URL(text);
    const isWeb = url.protocol === 'http:' || url.protocol === 'https:';
    if (isWeb && HOST.test(url.hostname) && !url.username && !url.password) return url;
  } catch (error) {
    throw coded('invalid_address', error);
  }
  throw new AppError('invalid_address');
}

/** With no scheme typed, a server at home is tried on Capazo's own port first. */
function guessesFor(text: string): URL[] {
  const secure = parse(`https://${text}`);
  if (!isPrivate(secure)) return [secure];
  const plain = parse(`http://${text}`);
  const hasPort = plain.port !== '' || secure.port !== '';
  return [...(hasPort ? [] : [parse(`http://${plain.hostname}:${SERVER_PORT}`)]), plain, secure];
}

/**
 * The server addresses that typed text may mean, likeliest first. A path may be a proxy's prefix
 * or a page of the web app, so it is tried with and without. Plain http is for private networks.
 */
export function candidateAddresses(typed: string): string[] {
  const text = typed.trim();
  const urls = SCHEME.test(text) ? [parse(text)] : guessesFor(text);
  if (urls.some((url) => url.protocol === 'http:' && !isPrivate(url))) {
    throw new AppError('insecure_address');
  }
  const addresses = urls.flatMap((url) => [
    url.origin + url.pathname.replace(/\/+$/, ''),
    url.origin,
  ]);
  return [...new Set(addresses)];
}
