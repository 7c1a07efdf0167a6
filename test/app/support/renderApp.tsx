import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import { createTestPlatform } from '@/dev/memory-platform';
import { platform } from '@/services/platform';
import { register, saveRecords, syncNow } from '@/store';
import { createAppStore } from '@/store/createAppStore';

jest.mock('@/services/platform', () => ({ platform: {} }));

/** Signs a device in and gives it records, as an earlier run of the app would have. */
async function prepare(phone, records) {
  const { store, ready, close } = createAppStore(phone);
  await ready;
  await store.dispatch(
    register({ email: 'shopper@example.com', password: 'a password', locale: 'en' }),
  );
  await store.dispatch(saveRecords(records));
  await store.dispatch(syncNow());
  close();
}

/** Starts the whole app by a deep link, on an in-memory phone and API. */
export async function renderApp({
  path = '',
  records = {},
  signedIn = true,
  phone = createTestPlatform(),
} = {}) {
  Object.assign(platform, phone);
  if (signedIn) await prepare(phone, records);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`capazo://${path}`);
  render(<App />);
  await screen.findAllByRole('heading');
  await act(() => new Promise(setImmediate));
  return phone;
}
