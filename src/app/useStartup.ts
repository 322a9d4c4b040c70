import { useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import { deleteUserData } from './deleteUserData';
import { startApp, type RunningApp } from './startApp';

type StartupState =
  { status: 'starting' } | { status: 'failed'; error: unknown } | { status: 'ready'; app: RunningApp };

interface Startup {
  state: StartupState;
  restartApp: () => void;
  clearAllData: (app: RunningApp) => Promise<void>;
}

export function useStartup(services: Services): Startup {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    const statePromise = startApp(services).then<StartupState, StartupState>(
      app => ({ status: 'ready', app }),
      (error: unknown) => ({ status: 'failed', error }),
    );
    void statePromise.then(nextState => isCurrent && setState(nextState));
    return () => {
      isCurrent = false;
      void statePromise.then(lastState => (lastState.status === 'ready' ? lastState.app.stopApp() : undefined));
    };
  }, [services, attemptCount]);

  function restartApp() {
    setState({ status: 'starting' });
    setAttemptCount(count => count + 1);
  }

  async function clearAllData(app: RunningApp) {
    setState({ status: 'starting' });
    try {
      // Stopped first, or a reaction would write a cleared badge back.
      await app.stopApp();
      await deleteUserData(services);
    } finally {
      restartApp();
    }
  }

  return { state, restartApp, clearAllData };
}
