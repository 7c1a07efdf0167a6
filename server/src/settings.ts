import path from 'node:path';

import express from 'express';
import { z } from 'zod';

import { SetupError } from './errors';

const PORT_RULE = 'must be a whole number from 0 to 65535';

function isProxyList(addresses: string): boolean {
  try {
    express().set('trust proxy', addresses);
    return true;
  } catch {
    return false;
  }
}

/** `true` means one proxy. Trusting every hop would let a client choose its own address. */
const trustProxyField = z.union(
  [
    z.string().regex(/^\d+$/, { abort: true }).transform(Number),
    z.stringbool().transform(Number),
    z.string().refine(isProxyList, { abort: true }),
  ],
  'must be the number of proxies in front of the server, or their addresses or subnets',
);

const environmentSchema = z.object({
  CAPAZO_PORT: z.coerce.number(PORT_RULE).int().min(0).max(65_535).default(4180),
  CAPAZO_HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an IP address or a host name, such as 0.0.0.0')
    .default('127.0.0.1'),
  CAPAZO_DATA: z.string().default('data'),
  CAPAZO_PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://capazo.example.org' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  CAPAZO_SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be an address such as smtps://user:password@mail.example.org',
    })
    .optional(),
  CAPAZO_MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/, 'must be a sender such as "Capazo <capazo@example.org>"')
    .default('Capazo <capazo@localhost>'),
  CAPAZO_TRUST_PROXY: trustProxyField.default(0),
});

export type Settings = ReturnType<typeof readSettings>;

/** Reads the `CAPAZO_*` variables. One that is set but empty counts as not set. */
export function readSettings(env: Record<string, string | undefined>) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`);
    throw new SetupError(faults.join('\n'));
  }
  return {
    port: data.CAPAZO_PORT,
    host: data.CAPAZO_HOST,
    dataFolder: path.resolve(data.CAPAZO_DATA),
    publicUrl: data.CAPAZO_PUBLIC_URL,
    smtpUrl: data.CAPAZO_SMTP_URL,
    mailFrom: data.CAPAZO_MAIL_FROM,
    trustProxy: data.CAPAZO_TRUST_PROXY,
  };
}
