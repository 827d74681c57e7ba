import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';
import { createSettingsRepository } from '@/storage/settingsRepository';

import { createTaskQueue } from './taskQueue';

export interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /**
   * Applies `changes` at once and rejects when they cannot be stored. They still hold until the app
   * closes, so a full disk cannot keep analytics on or the wrong profile selected.
   */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore({
  keyValueStorage,
}: Pick<Services, 'keyValueStorage'>): StoreApi<SettingsState> {
  const repository = createSettingsRepository(keyValueStorage);
  const enqueueWrite = createTaskQueue();

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: (await repository.readRecord()) ?? DEFAULT_SETTINGS });
    },

    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      return enqueueWrite(() => repository.writeRecord(get().settings));
    },
  }));
}
