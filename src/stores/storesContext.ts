import { createContext, useContext } from 'react';

import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Subscribe to a store with zustand: `useStore(useStores().profiles, (state) => state.profiles)`. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}
