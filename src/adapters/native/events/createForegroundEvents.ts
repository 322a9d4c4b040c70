import type { AppState } from 'react-native';
import type { EventSource } from '../../../services/EventSource';
import { skipRepeatedValues } from './skipRepeatedValues';

/** iOS's `inactive` state counts as foreground: the app is still on screen, behind a prompt or Control Centre. */
export function createForegroundEvents(
  appState: Pick<typeof AppState, 'addEventListener' | 'currentState'>,
): EventSource<boolean> {
  return {
    subscribe(listener) {
      const emitChange = skipRepeatedValues(listener, appState.currentState !== 'background');
      const subscription = appState.addEventListener('change', state => emitChange(state !== 'background'));
      return () => subscription.remove();
    },
  };
}
