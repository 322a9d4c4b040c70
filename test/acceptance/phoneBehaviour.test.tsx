import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { flushPromises, renderApp } from '../support/renderApp';
import { enterText, pressButton, pressTab } from '../support/userActions';

// The browser preview has neither a back key nor an on-screen keyboard.
let addBackListener;

beforeEach(async () => {
  addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await pressTab('Cards');
  await pressButton('New card');
});

afterEach(() => addBackListener.mockRestore());

function pressAndroidBack() {
  const [, handleBack] = addBackListener.mock.lastCall;
  return act(() => handleBack());
}

it('leaves an unchanged form on Android back', async () => {
  await pressAndroidBack();

  expect(screen.queryByLabelText('Chinese')).not.toBeOnTheScreen();
});

it('asks on Android back before a changed form is left', async () => {
  await enterText('Chinese', '你好');

  await pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('lifts the form and its Save button above the keyboard', async () => {
  const frame = screen.getByTestId('screen');
  await fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } });

  await act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 544, height: 300 } }));
  await flushPromises();

  // The keyboard covers the 34-point bottom inset, which the screen already leaves free.
  expect(frame).toHaveStyle({ paddingBottom: 300 - 34 });
});
