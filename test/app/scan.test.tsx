import { extractionSchema } from '@capazo/core/extraction';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { createMemoryApi } from '@/dev/memory-api';
import { createTestPlatform } from '@/dev/memory-platform';
import { uploadSize } from '@/services/photos/size';

import { recordsOf } from '../support/receipts';
import { renderApp } from './support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const CANCELLED = { canceled: true, assets: null };

const READ = extractionSchema.parse({
  isReceipt: true,
  storeName: 'Tesco',
  chainKey: 'tesco',
  purchasedAt: '2024-03-14T18:05',
  currency: 'GBP',
  total: 2,
  kind: 'grocery',
  lines: [
    {
      rawName: 'LEEKS',
      quantity: 1,
      unitPrice: 2,
      discount: 0,
      lineTotal: 2,
      categoryKey: 'fruit_veg',
    },
  ],
});

const find = (name) => screen.findByRole('button', { name });
const press = async (name) => userEvent.press(await find(name));
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

function allowCamera(granted) {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
}

const read = jest.fn(() => READ);
const uploaded = () => read.mock.calls.flat(2).map((bytes) => Buffer.from(bytes).toString());

let phone;
let context;

const picked = (count, more = {}) => ({
  canceled: false,
  assets: Array.from({ length: count }, () => ({
    ...phone.pick('as taken', 'image/heic'),
    width: 4000,
    height: 3000,
    ...more,
  })),
});

beforeEach(() => {
  jest.clearAllMocks();
  phone = createTestPlatform({ transport: createMemoryApi({ read }).transport });
  const upright = {
    width: 3000,
    height: 4000,
    saveAsync: async () => phone.pick('redrawn'),
    release: jest.fn(),
  };
  context = {
    renderAsync: jest.fn(async () => upright),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(1));
  allowCamera(false);
});

test('a denied camera is explained, with the settings and the library on offer', async () => {
  await renderApp({ path: 'scan', phone });
  await press('Take photo');
  await see(/The camera is needed only to photograph your receipts/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Choose from library');
  await see('LEEKS');
});

test('an allowed camera opens at once, and one tap saves what it saw', async () => {
  allowCamera(true);
  ImagePicker.launchCameraAsync.mockResolvedValue(picked(1));
  await renderApp({ phone });
  await press('Scan receipt');
  await press('Save');
  await see('Confirmed');

  expect(context.resize).toHaveBeenCalledWith({ width: 2122, height: 2829 });
  expect(context.release).toHaveBeenCalled();
  expect(uploaded()).toEqual(['redrawn']);
});

test('with no scans left, an allowed camera stays shut', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(10));
  await renderApp({ phone });
  await press('Scan receipt');
  await press('Choose from library');
  await press('Read 10 receipts');
  await see('Receipt 1 of 10');
  await press('Back');

  allowCamera(true);
  await press('Scan receipt');
  await see('Daily scan limit reached');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a picture that the phone cannot open goes to the server as it is', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await renderApp({ path: 'scan', phone });
  await press('Choose from library');
  await see('LEEKS');
  expect(uploaded()).toEqual(['as taken']);
});

test('a picture with too many pixels is refused before it is opened', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(1, { width: 16320, height: 12240 }));
  await renderApp({ path: 'scan', phone });
  await press('Choose from library');
  await see(/over the limit of 120 megapixels/);
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

const NEVER = new Promise(() => {});

test('a tap while the camera is opening does not open a second picker', async () => {
  allowCamera(true);
  ImagePicker.launchCameraAsync.mockReturnValue(NEVER);
  await renderApp({ path: 'scan', phone });
  await press('Take photo');
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

describe('when Android closes the app behind the camera', () => {
  /** As the camera app does: into the file that the picker made for it. */
  function shoot(name, contents = 'a photo') {
    const folder = new Directory(Paths.cache, 'ImagePicker');
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(contents);
    return { canceled: false, assets: [{ uri: file.uri, width: 3000, height: 4000 }] };
  }

  async function restart() {
    screen.unmount();
    await renderApp({ phone, signedIn: false });
  }

  test('the photo is read at the next start', async () => {
    allowCamera(true);
    ImagePicker.launchCameraAsync.mockReturnValue(NEVER);
    await renderApp({ path: 'scan', phone });
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(picked(1));
    await restart();
    await see('To review');
  });

  test.each([
    ['with the part that the picker lost', 'a photo', ['Part 1', 'Part 2']],
    ['as it was, if no photo was taken', '', ['Part 1']],
  ])('a long receipt comes back %s', async (_, lastPhoto, parts) => {
    allowCamera(true);
    await renderApp({ path: 'scan', phone });
    await press(/Long receipt/);
    ImagePicker.launchCameraAsync.mockImplementation(async () => shoot('top.jpg'));
    await press('Take photo');
    await see('Part 1');
    ImagePicker.launchCameraAsync.mockClear().mockReturnValue(NEVER);
    await press('Add another photo');
    shoot('foot.jpg', lastPhoto);

    await restart();
    await see('Part 1');
    expect(screen.getAllByText(/^Part/).map(({ props }) => props.children)).toEqual(parts);
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
  });
});

test('a screen reader deletes from History without swiping', async () => {
  await renderApp({ path: 'history', records: recordsOf({ lines: [['LEEKS', 2]] }) });
  const row = await screen.findByTestId('history-row');
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await press('Delete');
  await see('No receipts yet');
});

test.each([
  ['a small photo is left alone', [1200, 1600], [1200, 1600]],
  ['a long receipt keeps its width', [1080, 12000], [735, 8165]],
  ['a longer one stops at a legible width', [900, 18000], [720, 14400]],
  ['none is longer than a phone can draw', [1000, 32000], [500, 16000]],
])('%s', (_, [width, height], expected) => {
  expect(Object.values(uploadSize({ width, height }))).toEqual(expected);
});
