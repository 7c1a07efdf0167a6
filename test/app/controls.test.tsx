// What the shared controls do for a phone's keyboard, pickers and screen reader.
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { AccessibilityInfo, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ClockInput, Field, iconFont, Notice, ProgressBar, Sheet } from '@/components/ui';
import { i18n } from '@/locales';

beforeAll(() => loadAsync(iconFont));

beforeEach(async () => {
  jest.clearAllMocks();
  await i18n.changeLanguage('en');
});

test('a sheet that the keyboard has shortened scrolls to the focused field', () => {
  render(<Sheet title="Edit line" onClose={jest.fn()} />);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  const field = { top: 250, height: 50 };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, answer) => answer(0, field.top, 100, field.height),
  });

  fireEvent(scroll, 'layout', { nativeEvent: { layout: { height: 150 } } });
  new Map(KeyboardEvents.addListener.mock.calls).get('keyboardDidShow')();

  const [{ y }] = scroll.instance.scrollTo.mock.lastCall;
  expect(y).toBeLessThan(field.top);
  expect(y + 150).toBeGreaterThan(field.top + field.height);
});

test('VoiceOver’s escape gesture closes a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet title="Edit line" onClose={onClose} />);
  fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalled();
});

test('errors and warnings are spoken as they appear, and progress can be found', () => {
  render(
    <>
      <Field label="Total" error="Enter a number." />
      <Notice tone="danger" message="It was not saved." />
      <Notice tone="info" message="Nothing is converted." />
      <ProgressBar share={0.4} label="Uploading" />
    </>,
  );
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Enter a number.',
    'It was not saved.',
  ]);
  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('the button that closes a number pad is in the user’s language', async () => {
  await i18n.changeLanguage('es');
  render(<Field label="Total" inputMode="decimal" enterKeyHint="done" />);
  expect(screen.getByLabelText('Total')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    i18n.t('common.done', { lng: 'es' }),
  );
});

test('a render behind Android’s date dialog does not reach it, which would undo the choice', async () => {
  const input = () => (
    <ClockInput mode="date" label="When" value="2026-03-14" onChange={jest.fn()} />
  );
  const pickerProps = () => screen.UNSAFE_getByType('DateTimePicker').props;
  render(input());
  await userEvent.press(screen.getByRole('button'));
  const opened = pickerProps();
  screen.rerender(input());
  expect(pickerProps().onValueChange === opened.onValueChange).toBe(Platform.OS === 'android');
});
