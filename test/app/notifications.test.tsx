import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { coffeeTrips, recordsOf } from '../core/support/trips';
import { centre, PERMISSIONS } from './support/notificationCentre';
import { renderApp } from './support/renderApp';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

const allowSwitch = () => screen.getByRole('switch', { name: 'Allow notifications' });
const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const records = recordsOf(coffeeTrips('2026-06-09'));

beforeEach(() => {
  const noon = new Date('2026-06-10T12:00').getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => noon + Math.round(process.uptime() * 1000));
});

test('with permission, the phone is handed today’s tip and the evening’s reminder', async () => {
  centre.permission = PERMISSIONS.allowed;
  await renderApp({ path: 'settings', records });
  await waitFor(() => expect(centre.scheduled.size).toBe(8));
  expect(centre.shown).toMatchObject([
    {
      content: { title: 'Coffee is cheaper at Aldi', body: expect.stringContaining('£2.00') },
      trigger: Platform.select({ ios: null, android: { type: 'channel', channelId: 'saving' } }),
    },
  ]);
  expect(centre.scheduled.get('streak:2026-06-10')).toMatchObject({
    content: { title: 'Keep your streak going', body: expect.stringContaining('4 days') },
    trigger: { timestamp: new Date('2026-06-10T20:00').getTime(), channelId: 'streak' },
  });
  expect(centre.channels).toEqual(
    Platform.select({ ios: {}, android: { saving: 'Savings tips', streak: 'Streak reminder' } }),
  );

  await press(/Sign out/);
  await waitFor(() => expect([centre.scheduled.size, centre.shown]).toEqual([0, []]));
});

test('a refusal shows the switch off, says why and leads to the system’s settings', async () => {
  centre.answer = PERMISSIONS.refused;
  const phone = await renderApp({ path: 'settings' });
  expect(allowSwitch()).toBeChecked();
  expect(centre.questions).toBe(0);

  await press('Give permission');
  await waitFor(() => expect(allowSwitch()).not.toBeChecked());
  expect(screen.getByText('Notification permission was denied')).toBeOnTheScreen();
  await press('Open system settings');
  expect(openSettings).toHaveBeenCalled();
  expect(centre.scheduled.size).toBe(0);

  centre.permission = PERMISSIONS.allowed;
  await act(async () => phone.setForeground(true));
  await waitFor(() => expect(centre.scheduled.size).toBe(8));
  expect(allowSwitch()).toBeChecked();
});

test('notifications switched off in the system’s settings show as off', async () => {
  centre.permission = PERMISSIONS.switchedOff;
  await renderApp({ path: 'settings' });
  await waitFor(() => expect(allowSwitch()).not.toBeChecked());
});

test.each(['running', 'closed'])(
  'a tap on a tip opens its product when the app is %s',
  async (app) => {
    centre.permission = PERMISSIONS.allowed;
    const phone = await renderApp({ records });
    await waitFor(() => expect(centre.shown).toHaveLength(1));

    if (app === 'closed') screen.unmount();
    await act(async () => centre.tap(centre.shown[0]));
    if (app === 'closed') await renderApp({ phone, signedIn: false });

    expect(await screen.findByRole('heading', { name: 'Coffee' })).toBeOnTheScreen();
    expect(centre.lastResponse).toBeNull();
  },
);
