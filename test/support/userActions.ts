import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/components/tabRole';
import { buildRecognitionResult } from './records';
import { flushPromises, launchApp } from './renderApp';

/** Presses the topmost match: a sheet comes after the screen under it. */
export async function pressControl(role, name) {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl(TAB_ROLE, name);
}

export async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function chooseDate(fieldName, date) {
  await pressButton(fieldName);
  await fireEvent(screen.getByTestId('date-picker'), 'select', date);
  await pressButton(/^Choose \w{3} \d/);
}

export async function emitDeviceEvent(eventSource, event) {
  await act(async () => eventSource.emitEvent(event));
  await flushPromises();
}

export async function restartApp(services) {
  await screen.unmount();
  await launchApp(services);
}

/** From a tab, photographs a menu whose lines are `texts`. */
export async function scanMenu(services, ...texts) {
  services.textRecognizer.recognizeLines.mockResolvedValue(buildRecognitionResult(...texts));
  await pressTab('Scan');
  await pressButton('Take photo');
}
