import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ClockInput } from '@/components/ui';
import { createTestPlatform } from '@/dev/memory-platform';

import { renderApp } from './support/renderApp';

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

test('a phone takes a server on the home network, but no public one over plain http', async () => {
  await renderApp({ signedIn: false, phone: createTestPlatform({ defaultServer: null }) });
  expect(screen.queryByRole('button', { name: 'Create account' })).toBeNull();
  await press('Connect to your server');

  fireEvent.changeText(screen.getByLabelText('Server address'), 'http://capazo.example.com');
  await press('Connect');
  expect(await screen.findByText(/Plain http is only for/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Server address'), ' Kitchen.local:4180/ ');
  await press('Connect');
  expect(await screen.findByText('Server: kitchen.local:4180')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test.each([
  ['date', '2026-03-14', new Date(2026, 2, 29, 0, 5), '2026-03-29'],
  ['time', '18:05', new Date(2020, 0, 15, 1, 30), '01:30'],
])('the platform’s %s picker gives what its face shows', async (mode, value, picked, expected) => {
  const onChange = jest.fn();
  render(<ClockInput mode={mode} label="When" value={value} onChange={onChange} />);
  await press(/When/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
  expect(onChange).toHaveBeenCalledWith(expected);
  // Android's dialog would open again if it stayed rendered.
  expect(screen.UNSAFE_queryByType('DateTimePicker') !== null).toBe(Platform.OS === 'ios');
});
