import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/servicesContext';

export function useIsKeyboardVisible(): boolean {
  const { subscribe, getIsVisible } = useServices().keyboardVisibility;
  return useSyncExternalStore(subscribe, getIsVisible);
}
