import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type MeasureInWindowOnSuccessCallback,
} from 'react-native';
import { addAct } from '../dev/standIn/actFactories';
import { addAccount, addEditor } from '../dev/standIn/factories';
import { addAcceptedRequest } from '../dev/standIn/requestFactories';
import { pressControl } from './support/interactions';
import { renderApp, standIn } from './support/renderApp';

/** The part of the window that the keyboard leaves to the scroll view. */
const VIEWPORT = { top: 100, height: 300 };

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function emitKeyboardEvent(eventName: string) {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

function createMeasurement({ top, height }: typeof VIEWPORT) {
  return (callback: MeasureInWindowOnSuccessCallback) => callback(0, top, 390, height);
}

/** Jest runs no layout, so this reports the events and the frames that a phone would. */
async function focusField(label: string, frame: typeof VIEWPORT) {
  const field = await screen.findByLabelText(label);
  jest.mocked(View.prototype.measureInWindow).mockImplementation(createMeasurement(VIEWPORT));
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureInWindow: createMeasurement(frame) } as TextInput);
  const viewports = screen.root.findAll((node) => node.type === View && node.props.onFocus);
  for (const viewport of viewports)
    await act(async () => viewport.props.onLayout?.({ nativeEvent: { layout: VIEWPORT } }));
  await fireEventAsync(field, 'focus');
  scrollTo.mockClear();
  await emitKeyboardEvent('keyboardDidShow');
}

describe('a focused field', () => {
  test('that is in view causes no scroll', async () => {
    await renderApp({ screen: 'Register' });

    await focusField('Password', { top: 200, height: 56 });

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('under the keyboard scrolls into view with its caption', async () => {
    await renderApp({ screen: 'Register' });

    await focusField('Password', { top: 500, height: 56 });

    expect(scrollTo.mock.calls).toEqual([[{ y: 196, animated: true }]]);
  });

  test('that is taller than the viewport keeps its first line in view', async () => {
    await renderApp({ screen: 'Register' });

    await focusField('Password', { top: 500, height: 400 });

    expect(scrollTo.mock.calls).toEqual([[{ y: 388, animated: true }]]);
  });

  test('scrolls without animation under reduced motion', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
    await renderApp({ screen: 'Register' });
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);

    await focusField('Password', { top: 500, height: 56 });

    expect(scrollTo.mock.calls).toMatchObject([[{ animated: false }]]);
  });

  test('in a sheet scrolls the sheet and not the screen behind it', async () => {
    const { requestId, user } = addAcceptedRequest(standIn.state);
    await renderApp({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });
    await pressControl(/^Report/);

    await focusField('What happened? (optional)', { top: 500, height: 132 });

    expect(scrollTo.mock.calls).toEqual([[{ y: 272, animated: true }]]);
  });

  test("that filters an editor's section list moves to the top", async () => {
    const actId = addAct(standIn.state).act.id;
    await renderApp({
      signedInAs: addEditor(standIn.state),
      screen: 'EditorAct',
      params: { actId },
    });

    await focusField('Go to a number or heading', { top: 300, height: 52 });

    expect(scrollTo.mock.calls).toEqual([[{ y: 188, animated: true }]]);
  });
});

test('Create account closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp({ screen: 'Register' });
  dismissKeyboard.mockClear();

  await pressControl('Create account');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the tab bar hides and returns as the keyboard starts to move', async () => {
  await renderApp({ signedInAs: addAccount(standIn.state) });

  await emitKeyboardEvent('keyboardWillShow');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  await emitKeyboardEvent('keyboardWillHide');
  expect(screen.queryAllByRole('tab')).toHaveLength(5);
});

test("the keyboard follows the app's theme", async () => {
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Account' });

  await pressControl('Dark', 'radio');
  await pressControl('Edit name');

  expect(await screen.findByLabelText('Full name')).toHaveProp('keyboardAppearance', 'dark');
});
