import { createContext, useContext } from 'react';

export const ClearAllDataContext = createContext<() => Promise<void>>(() => {
  throw new Error('useClearAllData requires a ClearAllDataContext provider.');
});

/** The returned function erases the user's data and restarts the app, which unmounts every screen. */
export function useClearAllData(): () => Promise<void> {
  return useContext(ClearAllDataContext);
}
