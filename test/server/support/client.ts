import { createHash, randomUUID } from 'node:crypto';

import { COLLECTIONS } from '@capazo/core/sync';

export const PASSWORD = 'correct horse battery';

export const hashOf = (files) => createHash('sha256').update(Buffer.concat(files)).digest('hex');

/** For `toMatchObject` on a reply. */
export const refusal = (status, code) => ({ status, body: { error: { code } } });

/** One device, speaking plain HTTP. `server.url` may change between calls, as after a restart. */
export class Client {
  timeZone = 'Europe/London';
  tokens = { accessToken: '', refreshToken: '' };
  user;

  constructor(readonly server) {}

  async call(method, path, content?, headers = {}) {
    const isJson = content !== undefined && !(content instanceof FormData);
    const response = await fetch(this.server.url + path, {
      method,
      body: isJson && typeof content !== 'string' ? JSON.stringify(content) : content,
      headers: {
        'X-Time-Zone': this.timeZone,
        ...(this.tokens.accessToken && { Authorization: `Bearer ${this.tokens.accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    const body = hasJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: response.headers, body };
  }

  get = (path, headers?) => this.call('GET', path, undefined, headers);
  post = (path, content, headers?) => this.call('POST', path, content, headers);

  private adopt(reply) {
    if (reply.status === 200) {
      const { user = this.user, ...tokens } = reply.body;
      Object.assign(this, { user, tokens });
    }
    return reply;
  }

  async register(fields = {}) {
    const email = `${randomUUID()}@example.org`;
    const form = { email, password: PASSWORD, locale: 'en', consentAt: '2026-01-01T09:00:00Z' };
    return this.adopt(await this.post('/auth/register', { ...form, ...fields }));
  }

  signIn = async (email = this.user.email, password = PASSWORD) =>
    this.adopt(await this.post('/auth/login', { email, password }));

  refresh = async (refreshToken = this.tokens.refreshToken) =>
    this.adopt(await this.post('/auth/refresh', { refreshToken }));

  async otherDevice() {
    const device = new Client(this.server);
    await device.signIn(this.user.email);
    return device;
  }

  upload(content, fields = {}) {
    const files = [content].flat();
    const form = new FormData();
    const values = { id: randomUUID(), imageHash: hashOf(files), ...fields };
    for (const [name, value] of Object.entries(values)) form.set(name, value);
    for (const file of files) form.append('image', new Blob([file]), 'photo.jpg');
    return this.post('/receipts', form);
  }

  push = async (records) => (await this.post('/sync', records)).body.results;

  /** Every page after a cursor, joined. */
  async pull(since = '') {
    const { body: page } = await this.get(`/sync?since=${since}`);
    if (!page.more) return page;
    const rest = await this.pull(page.cursor);
    const joined = COLLECTIONS.map((name) => [name, [...page[name], ...rest[name]]]);
    return { ...rest, ...Object.fromEntries(joined), restarted: page.restarted };
  }

  receipt = async (id) => (await this.pull()).receipts.find((receipt) => receipt.id === id);

  scansLeft = async () => (await this.post('/sync', {})).body.scansLeft;

  /** Changes the version that the server holds, as a device that has just pulled it would. */
  async edit(id, changes) {
    const held = await this.receipt(id);
    const updatedAt = new Date(Date.parse(held.updatedAt) + 1).toISOString();
    const [result] = await this.push({ receipts: [{ ...held, updatedAt, ...changes }] });
    return result;
  }

  async pictures(id) {
    const { body } = await this.get(`/receipts/${id}/image-url`);
    const anybody = new Client(this.server);
    return Promise.all(body.urls.map(async (url) => (await anybody.get(url)).body));
  }
}

export async function signUp(server, fields?) {
  const client = new Client(server);
  const { status, body } = await client.register(fields);
  if (status !== 200) throw new Error(`Could not register: ${JSON.stringify(body)}`);
  return client;
}
