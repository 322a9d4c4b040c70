import { createForegroundEvents } from './createForegroundEvents';

function collectEvents(states) {
  const appState = { currentState: 'active', addEventListener: jest.fn() };
  const events = [];
  createForegroundEvents(appState).subscribe(isForeground => events.push(isForeground));
  const [, changeState] = appState.addEventListener.mock.lastCall;
  states.forEach(state => changeState(state));
  return events;
}

it('emits once on leaving the foreground and once on returning', () => {
  expect(collectEvents(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('emits nothing for a system prompt over the app', () => {
  expect(collectEvents(['inactive', 'active'])).toEqual([]);
});
