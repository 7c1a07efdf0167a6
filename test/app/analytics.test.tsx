import { addDays } from '@capazo/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PAUSE_MS } from '@/hooks/useAfterPaint';
import { localDay } from '@/locales/format';

import { item, recordsOf, visit } from '../core/support/shopping';
import { renderApp } from './support/renderApp';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('a custom period is chosen with the platform’s date picker', async () => {
  const records = recordsOf([
    visit('Tesco', '2020-03-09', [item('MILK', 100)]),
    visit('Tesco', '2020-03-10', [item('MILK', 7)]),
  ]);
  await renderApp({ path: 'analytics', records });
  await press('radio', 'Custom');
  await press('button', /^From:/);
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2020, 2, 10, 23, 30),
  );
  await press('button', 'Apply');

  await screen.findByText(/^10 Mar 2020 –/);
  expect(screen.getByTestId('analytics-total')).toHaveTextContent('£7.00');
});

test('Compare does no work while it is behind another screen, and catches up on return', async () => {
  const shop = (store, price, daysAgo) =>
    visit(store, addDays(localDay(Date.now()), -daysAgo), [item('BREAD', price)]);
  await renderApp({
    path: 'compare',
    records: recordsOf([shop('Tesco', 1.1, 3), shop('Tesco', 1.1, 2), shop('Aldi', 1, 1)]),
  });
  await press('button', /Bread/);
  await press('button', 'Rename');
  // Compare draws once more just after it opens, for its suggestions.
  await act(
    () => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 2 * PAUSE_MS))),
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'White loaf');
  await press('button', 'Save');
  await screen.findByRole('heading', { name: 'White loaf' });
  expect(screen.getByText('Bread', { includeHiddenElements: true })).toBeTruthy();

  await press('button', 'Back');
  expect(await screen.findByRole('button', { name: /White loaf/ })).toHaveTextContent(/£0\.20/);
});
