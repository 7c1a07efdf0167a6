// The phone's own services, on the libraries' real JavaScript with only their native side faked.
import { createHash } from 'node:crypto';

import NetInfo from '@react-native-community/netinfo';
import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { createMemoryApi } from '@/dev/memory-api';
import { createAccountApi } from '@/services/api/accountApi';
import { candidateAddresses } from '@/services/api/address';
import { platform } from '@/services/platform';
import { clearTokens, readTokens, writeTokens } from '@/services/tokens/vault';
import { queueScan, register, selectReceipts, signOut } from '@/store';
import { createAppStore } from '@/store/createAppStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    randomUUID: crypto.randomUUID,
    digest: (name, output, data) => output.set(crypto.createHash(name).update(data).digest()),
  };
});
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  return {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('@react-native-async-storage/async-storage', () => {
  const rows = new Map();
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = {
    getAllKeys: (done) => done(null, [...rows.keys()]),
    multiGet: (keys, done) => done(null, keys.map((key) => [key, rows.get(key) ?? null]).reverse()),
    multiSet: (pairs, done) => done(pairs.forEach(([key, value]) => rows.set(key, value))),
    multiRemove: (keys, done) => done(keys.forEach((key) => rows.delete(key))),
  };
  return jest.requireActual('@react-native-async-storage/async-storage');
});

const { archives, photoFiles, secrets, transport } = platform;
const ACCOUNT = { userId: 'someone', server: 'https://capazo.test' };
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function pick(contents) {
  const file = new File(Paths.cache, `${platform.newId()}.jpg`);
  file.write(contents);
  return file;
}

async function keep(name, contents) {
  await photoFiles.copy(pick(contents).uri, name);
  return photoFiles.open(name);
}

test('a queued scan outlives the cache and a restart, and goes on signing out', async () => {
  const phone = {
    ...platform,
    transport: createMemoryApi().transport,
    defaultServer: ACCOUNT.server,
  };
  const first = createAppStore(phone);
  await first.store.dispatch(
    register({ email: 'a@example.com', password: 'a password', locale: 'en' }),
  );
  const picked = pick('a photo');
  const id = await first.store.dispatch(queueScan([{ uri: picked.uri, mimeType: 'image/jpeg' }]));
  picked.delete();
  first.close();

  const { store, ready, close } = createAppStore(phone);
  await ready;
  expect(selectReceipts(store.getState())).toMatchObject([{ id, state: 'queued' }]);
  const [name] = store.getState().photos[id].originals;
  expect(await new File(Paths.document, 'receipts', name).text()).toBe('a photo');

  await store.dispatch(signOut());
  expect(await photoFiles.names()).toEqual([]);
  expect((await phone.disk.read(await phone.disk.keys())).join()).not.toContain(id);
  close();
});

test('photos are hashed as one run of bytes, and a missing one is told apart', async () => {
  const files = [await keep('top.jpg', 'top'), await keep('foot.jpg', 'foot')];
  expect(await photoFiles.hash(files)).toBe(createHash('sha256').update('topfoot').digest('hex'));
  await photoFiles.remove(['top.jpg', 'never-there.jpg']);
  await expect(photoFiles.uriOf('top.jpg')).rejects.toThrow('photo_missing');
});

test('tokens are kept in the keychain for one account on one server', async () => {
  await writeTokens(secrets, ACCOUNT, TOKENS);
  expect(await readTokens(secrets, ACCOUNT)).toEqual(TOKENS);
  expect(
    await readTokens(secrets, { ...ACCOUNT, server: 'https://capazo.test.example' }),
  ).toBeNull();
  await clearTokens(secrets);
  expect(await readTokens(secrets, ACCOUNT)).toBeNull();
});

describe('uploads', () => {
  const REFUSAL = { status: 415, body: '{"error":{"code":"unsupported_file","message":""}}' };
  const original = { FormData, fetch };
  const upload = (files, onProgress) =>
    createAccountApi({ ...ACCOUNT, secrets, transport }).uploadScan({
      id: 'r1',
      imageHash: 'h1',
      files,
      onProgress,
    });

  beforeAll(async () => {
    const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
    globalThis.FormData = installFormDataPatch(PhoneFormData);
    await writeTokens(secrets, ACCOUNT, TOKENS);
  });
  afterAll(() => void Object.assign(globalThis, original));

  test('one photo goes by the native uploader, with progress', async () => {
    const start = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
      options.onProgress({ bytesSent: 25, totalBytes: 100 });
      return REFUSAL;
    });
    const [file, onProgress] = [await keep('only.jpg', 'only'), jest.fn()];
    await expect(upload([file], onProgress)).rejects.toThrow('unsupported_file');
    expect(onProgress.mock.calls).toEqual([[0.25]]);
    expect(start.mock.calls[0]).toMatchObject([
      'https://capazo.test/receipts',
      {
        uploadType: UploadType.MULTIPART,
        fieldName: 'image',
        parameters: { id: 'r1', imageHash: 'h1' },
        headers: { Authorization: 'Bearer access' },
      },
    ]);
  });

  test('several photos make a form that Expo’s fetch can encode', async () => {
    globalThis.fetch = jest.fn(async () => new Response(REFUSAL.body, REFUSAL));
    const files = [await keep('1.jpg', 'top half'), await keep('2.jpg', 'bottom half')];
    await expect(upload(files)).rejects.toThrow('unsupported_file');
    const [, request] = fetch.mock.calls[0];
    const { body } = await convertFormDataAsync(request.body);
    expect(Buffer.from(body).toString()).toMatch(
      /name="id".*r1.*name="image"; filename="1.jpg".*top half.*filename="2.jpg".*bottom half/s,
    );
    expect(request.signal).toBeInstanceOf(AbortSignal);
  });
});

test('an export is streamed to a file, shared, and cleared later', async () => {
  const chunks = ['PK', 'and the rest'].map((text) => new TextEncoder().encode(text));
  const offer = await archives.receive('capazo.zip', { body: ReadableStream.from(chunks) });
  await offer();
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([await new File(uri).text(), mimeType]).toEqual(['PKand the rest', 'application/zip']);
  archives.clear();
  expect(new File(uri).exists).toBe(false);
});

test('NetInfo asks no other host, and an unknown state does not count as offline', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  const listener = jest.fn();
  platform.network.watchConnected(listener);
  const [tell] = NetInfo.addEventListener.mock.calls[0];
  for (const isConnected of [null, false, true]) tell({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('addresses are understood with the phone’s own URL parser', () => {
  expect(candidateAddresses('Capazo.Example.com')).toEqual(['https://capazo.example.com']);
  expect(candidateAddresses('Http://Pantry.LOCAL:4180/')).toEqual(['http://pantry.local:4180']);
  expect(() => candidateAddresses('http://example.com')).toThrow('insecure_address');
});
