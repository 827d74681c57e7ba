import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings/settings';
import { useStores } from '@/stores/storesContext';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (state) => state.settings[name]);
}
