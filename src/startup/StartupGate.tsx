import { loadAsync as loadFontsAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { loadStartupState } from '@/stores/createStores';
import { useStores } from '@/stores/storesContext';
import { fontAssets } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

/**
 * Keeps the splash screen up until the fonts and the stored state have loaded. A failed read goes to
 * the error boundary: starting with empty profiles would hide a child's allergens.
 */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const stores = useStores();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.all([loadFontsAsync(fontAssets), loadStartupState(stores)])
      .then(() => setIsLoaded(true), showBoundary)
      .then(SplashScreen.hide);
  }, [stores, showBoundary]);

  return isLoaded ? children : null;
}
