import { screen, userEvent } from '@testing-library/react-native';

import { dailyTrips, recordsOf } from '../core/support/trips';
import { renderApp } from './support/renderApp';

test('the calendar tells a screen reader of a streak that began last month', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date('2026-06-02T12:00').getTime());
  await renderApp({ path: 'achievements', records: recordsOf(dailyTrips('2026-06-02', 4)) });
  expect(await screen.findByLabelText('Active days in June 2026: 1, 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(screen.getByLabelText('Active days in May 2026: 30, 31')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});
