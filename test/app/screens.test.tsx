import { newNotification } from '@capazo/core/notifications';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { linking } from '@/app/navigation/routes';
import { inventHistory } from '@/dev/demo/history';
import { reporter } from '@/services/crashReports/reporter';

import { renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: async () => null,
}));

const TODAY = '2026-06-24';

const history = inventHistory({
  country: 'uk',
  today: TODAY,
  receipts: 24,
  days: 50,
  linesPerReceipt: 8,
});
const receipt = history.receipts.at(-1);
const [line] = receipt.lines;
const product = history.products.find(({ id }) => id === line.productId);
const told = newNotification('scanReady', receipt.id, receipt.createdAt, {
  receiptId: receipt.id,
  storeName: 'Corner Shop',
});
const SHOPPER = { records: { ...history, notifications: [told] } };
const NEWCOMER = {};
const VISITOR = { signedIn: false };

/** By route: who opens it, by which link, and text that belongs to that screen. */
const SCREENS = {
  Welcome: [VISITOR, 'welcome', /^Snap your receipts/, 'Sign in'],
  CreateAccount: [VISITOR, 'create-account', 'Every receipt, remembered'],
  ForgotPassword: [VISITOR, 'forgot-password', 'Send reset link'],
  NewPassword: [VISITOR, 'new-password?token=abc', 'Choose a new password'],
  Privacy: [VISITOR, 'privacy', 'Who holds your data'],
  Home: [SHOPPER, '', 'Groceries this month', 'Recent receipts'],
  History: [SHOPPER, 'history', 'June 2026', /^24 Jun · \d+ items/],
  Analytics: [SHOPPER, 'analytics', 'By category', 'By store', 'Over time', 'Top products'],
  Compare: [SHOPPER, 'compare', 'Potential saving', 'Where you could save'],
  Scan: [SHOPPER, 'scan', 'Take photo', '10 scans left today'],
  Review: [SHOPPER, `review/${receipt.id}`, 'Edit receipt', line.rawName],
  Receipt: [SHOPPER, `receipt/${receipt.id}`, 'By category', line.rawName],
  Photo: [SHOPPER, `receipt/${receipt.id}/photo`, 'Receipt photo', 'Entered by hand'],
  Product: [SHOPPER, `product/${product.id}`, product.displayName, 'Price history'],
  Achievements: [SHOPPER, 'achievements', 'Current streak', 'Badges'],
  Notifications: [SHOPPER, 'notifications', 'Your Corner Shop receipt is ready'],
  Settings: [SHOPPER, 'settings', 'shopper@example.com', 'Export data'],
  ChangePassword: [SHOPPER, 'settings/password', 'You will be signed out on your other devices.'],
  DeleteAccount: [SHOPPER, 'settings/delete-account', 'Delete my account'],
};

const EMPTY_SCREENS = {
  Home: [NEWCOMER, '', 'Scan your first receipt'],
  History: [NEWCOMER, 'history', 'No receipts yet'],
  Analytics: [NEWCOMER, 'analytics', 'No spending to show yet'],
  Compare: [NEWCOMER, 'compare', 'Nothing to compare yet'],
  Review: [NEWCOMER, 'review/new', 'New receipt'],
  Receipt: [NEWCOMER, `receipt/${receipt.id}`, 'This receipt is not here'],
  Product: [NEWCOMER, `product/${product.id}`, 'Product not found'],
  Achievements: [NEWCOMER, 'achievements', '0 points'],
  Notifications: [NEWCOMER, 'notifications', 'Nothing new yet'],
};

/** Jest lays nothing out, and a chart is drawn only once it knows its width. */
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 340, height: 200 } };
  const measured = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  act(() => measured.forEach((view) => fireEvent(view, 'layout', { nativeEvent })));
}

async function expectToRender(_route, [who, path, ...texts]) {
  const noon = new Date(`${TODAY}T12:00`).getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => noon + Math.round(process.uptime() * 1000));
  const logged = jest.spyOn(console, 'error').mockClear();
  const crashes = jest.spyOn(reporter, 'record').mockClear();

  const phone = await renderApp({ ...who, path });
  for (const text of texts) await screen.findAllByText(text);
  layOut();

  expect(screen.queryByText('Something went wrong')).toBeNull();
  screen.unmount();
  // The store runs on real timers, so React may see an update between two of the test's steps.
  const errors = logged.mock.calls.filter(([text]) => !/not wrapped in act/.test(text));
  expect([...errors, ...crashes.mock.calls, ...phone.reported]).toEqual([]);
}

test('no route is left out here', () => {
  const { Tabs, ...stack } = linking.config.screens;
  expect(Object.keys(SCREENS).sort()).toEqual(Object.keys({ ...Tabs.screens, ...stack }).sort());
});

test.each(Object.entries(SCREENS))('%s renders', expectToRender);

test.each(Object.entries(EMPTY_SCREENS))('%s renders with no receipts', expectToRender);
