import { useRef } from 'react';
import { useShowToast } from './useShowToast';

const DEFAULT_FAILURE_MESSAGE = 'That change was not saved. Check your phone’s free space and try again.';

/** Turns a store write into an event handler that ignores taps while it is pending and reports a failure. */
export function useWrite<Arguments extends unknown[]>(
  performWrite: (...writeArguments: Arguments) => Promise<unknown>,
  failureMessage = DEFAULT_FAILURE_MESSAGE,
): (...writeArguments: Arguments) => void {
  const showToast = useShowToast();
  const isPending = useRef(false);
  return (...writeArguments) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    performWrite(...writeArguments)
      .catch(() => showToast({ kind: 'failure', message: failureMessage }))
      .finally(() => {
        isPending.current = false;
      });
  };
}
