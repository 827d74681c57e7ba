import { createMemoryStorage, type MemoryStorage } from '@dev/testing/memoryStorage';

import { createSettingsStore } from '../settingsStore';

let storage: MemoryStorage;

async function loadStore() {
  const store = createSettingsStore({ keyValueStorage: storage });
  await store.getState().loadSettings();
  return store;
}

async function loadState() {
  return (await loadStore()).getState();
}

beforeEach(() => {
  storage = createMemoryStorage();
});

it('starts before onboarding when the storage is empty', async () => {
  expect((await loadState()).settings.hasCompletedOnboarding).toBe(false);
});

it('applies a change before it is stored', async () => {
  const store = await loadStore();

  void store.getState().updateSettings({ analyticsEnabled: false });

  expect(store.getState().settings.analyticsEnabled).toBe(false);
});

it('stores both of two concurrent changes', async () => {
  const { updateSettings } = await loadState();

  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ language: 'en' })]);

  expect((await loadState()).settings).toMatchObject({ theme: 'dark', language: 'en' });
});

it('rejects the load when the storage cannot be read', async () => {
  storage.shouldFailRead = () => true;

  await expect(loadStore()).rejects.toThrow('Injected read failure');
});

describe('when a write fails', () => {
  async function failSecondUpdate() {
    const store = await loadStore();
    await store.getState().updateSettings({ theme: 'dark' });
    storage.shouldFailWrite = () => true;
    await expect(store.getState().updateSettings({ analyticsEnabled: false })).rejects.toThrow(
      'Injected write failure',
    );
    storage.shouldFailWrite = () => false;
    return store;
  }

  it('keeps the change in memory', async () => {
    const store = await failSecondUpdate();

    expect(store.getState().settings.analyticsEnabled).toBe(false);
  });

  it('loses nothing that was stored', async () => {
    await failSecondUpdate();

    expect((await loadState()).settings.theme).toBe('dark');
  });

  it('stores the change with the next write', async () => {
    const store = await failSecondUpdate();

    await store.getState().updateSettings({ language: 'en' });

    expect((await loadState()).settings.analyticsEnabled).toBe(false);
  });
});

describe('with a corrupt record', () => {
  beforeEach(() => {
    storage.entries.set('settings', '{"formatVersion":1,');
  });

  it('returns to onboarding, which asks for analytics consent again', async () => {
    expect((await loadState()).settings.hasCompletedOnboarding).toBe(false);
  });

  it('keeps its content after the next write', async () => {
    await (await loadState()).updateSettings({ theme: 'dark' });

    expect([...storage.entries.values()]).toContain('{"formatVersion":1,');
  });
});
