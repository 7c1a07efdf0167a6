import path from 'node:path';

import express from 'express';
import { z } from 'zod';

import { SetupError } from './errors';

/** What each setting must be. A wrong value is never repeated back, since it can hold a password. */
const RULES: Record<string, string> = {
  CAPAZO_PORT: 'a whole number from 0 to 65535',
  CAPAZO_HOST: 'an IP address or a host name, such as 0.0.0.0',
  CAPAZO_PUBLIC_URL: 'an address such as https://capazo.example.org',
  CAPAZO_SMTP_URL: 'an address such as smtps://user:password@mail.example.org',
  CAPAZO_MAIL_FROM: 'a sender such as "Capazo <capazo@example.org>"',
  CAPAZO_TRUST_PROXY: 'the number of proxies in front of the server, or their addresses',
};

function isProxyList(addresses: string): boolean {
  try {
    express().set('trust proxy', addresses);
    return true;
  } catch {
    return false;
  }
}

/** `true` means one proxy. Trusting every hop would let a client choose its own address. */
const trustProxyField = z.union([
  z.coerce.number().int().nonnegative(),
  z.stringbool().transform(Number),
  z.string().refine(isProxyList),
]);

const environmentSchema = z.object({
  CAPAZO_PORT: z.coerce.number().int().min(0).max(65_535).default(4180),
  CAPAZO_HOST: z.union([z.ipv6(), z.hostname()]).default('127.0.0.1'),
  CAPAZO_DATA: z.string().default('data'),
  CAPAZO_PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  CAPAZO_SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }).optional(),
  CAPAZO_MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/)
    .default('Capazo <capazo@localhost>'),
  CAPAZO_TRUST_PROXY: trustProxyField.default(0),
});

export type Settings = ReturnType<typeof readSettings>;

/** Reads the `CAPAZO_*` variables. One that is set but empty counts as not set. */
export function readSettings(env: Record<string, string | undefined>) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const names = new Set(error.issues.map((issue) => issue.path.join()));
    throw new SetupError([...names].map((name) => `${name} must be ${RULES[name]}`).join('\n'));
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
