import { createContext, useContext } from 'react';
import type { Stores } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** A component that reads a store's state must be wrapped in `observer`. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresContext provider.');
  }
  return stores;
}
