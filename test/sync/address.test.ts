import { expect, test } from 'vitest';

import { candidateAddresses } from '@/services/api/address';

test.each([
  [' Capazo.Example.com/ ', ['https://capazo.example.com']],
  ['HTTPS://example.com:8443', ['https://example.com:8443']],
  ['example.com/capazo/?from=qr', ['https://example.com/capazo', 'https://example.com']],
  ['Http://192.168.1.20:4180/', ['http://192.168.1.20:4180']],
  ['10.0.0.5:8080', ['http://10.0.0.5:8080', 'https://10.0.0.5:8080']],
  ['pantry.local', ['http://pantry.local:4180', 'http://pantry.local', 'https://pantry.local']],
  ['http://[fd00::1]:4180', ['http://[fd00::1]:4180']],
  ['http://100.101.102.103:4180', ['http://100.101.102.103:4180']],
])('understands %j', (typed, addresses) => {
  expect(candidateAddresses(typed)).toEqual(addresses);
});

test.each([
  ['http://example.com', 'insecure_address'],
  ['http://172.32.0.1', 'insecure_address'],
  ['http://192.168.1.20.example.com', 'insecure_address'],
  ['http://[2001:db8::1]', 'insecure_address'],
  ['ftp://example.com', 'invalid_address'],
  ['someone@example.com', 'invalid_address'],
  ['my server', 'invalid_address'],
  ['192.168.1.300', 'invalid_address'],
])('refuses %j', (typed, code) => {
  expect(() => candidateAddresses(typed)).toThrow(code);
});
