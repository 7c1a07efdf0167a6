import path from 'node:path';

import { readSettings } from '@capazo/server';
import { describe, expect, it, vi } from 'vitest';

import { announcement } from '../../server/src/cli/announcement';

vi.mock('node:os', async (original) => ({
  ...(await original()),
  networkInterfaces: () => ({
    lo: [{ family: 'IPv4', address: '127.0.0.1', internal: true }],
    docker0: [{ family: 'IPv4', address: '172.17.0.1', internal: false }],
    wlan0: [{ family: 'IPv4', address: '192.168.1.20', internal: false }],
  }),
}));

describe('settings', () => {
  it('default to loopback, port 4180 and no trusted proxy', () => {
    expect(readSettings({ CAPAZO_HOST: '', CAPAZO_PORT: ' ' })).toMatchObject({
      host: '127.0.0.1',
      port: 4180,
      dataFolder: path.resolve('data'),
      trustProxy: 0,
    });
  });

  it.each([
    ['2', 2],
    ['true', 1],
    ['False', 0],
    ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ])('read CAPAZO_TRUST_PROXY=%s', (value, trustProxy) => {
    expect(readSettings({ CAPAZO_TRUST_PROXY: value })).toMatchObject({ trustProxy });
  });

  it.each([
    ['CAPAZO_PORT', 'eighty'],
    ['CAPAZO_PORT', '70000'],
    ['CAPAZO_PORT', '-1'],
    ['CAPAZO_HOST', 'http://example.org'],
    ['CAPAZO_PUBLIC_URL', 'example.net'],
    ['CAPAZO_SMTP_URL', 'imap://ana:hunter2@example.org'],
    ['CAPAZO_MAIL_FROM', 'Nobody'],
    ['CAPAZO_TRUST_PROXY', 'nginx'],
  ])('name a wrong %s without repeating its value', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name} must be`);
    expect(() => readSettings({ [name]: value })).not.toThrow(value);
  });
});

describe('the message at start', () => {
  it('gives a phone the home network address and a QR code when CAPAZO_HOST is set', () => {
    const message = announcement(readSettings({ CAPAZO_HOST: '0.0.0.0' }));
    expect(message).toContain('to open http://192.168.1.20:4180');
    expect(message).toContain('█');
    expect(message).not.toContain('0.0.0.0');
  });

  it('says that there is no mail, and shows no code, by default', () => {
    const message = announcement(readSettings({}));
    expect(message).toContain('capazo reset-link');
    expect(message).not.toContain('█');
  });
});
