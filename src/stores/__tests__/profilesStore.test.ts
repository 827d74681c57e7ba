import { randomUUID } from 'node:crypto';

import { EMPTY_PROFILE_DETAILS } from '@/domain/profile/profile';
import { seedStorage } from '@dev/seed/seedStorage';
import { createMemoryStorage, type MemoryStorage } from '@dev/testing/memoryStorage';

import { createProfilesStore, type ProfilesState } from '../profilesStore';

let storage: MemoryStorage;

async function loadStore() {
  const store = createProfilesStore({ keyValueStorage: storage, generateId: randomUUID });
  await store.getState().loadProfiles();
  return store;
}

async function loadState() {
  return (await loadStore()).getState();
}

function listNames({ profiles }: ProfilesState) {
  return profiles.map(({ name }) => name);
}

beforeEach(async () => {
  storage = createMemoryStorage();
  await seedStorage(storage, {
    profiles: [
      { name: 'はると', createdAt: '2020-01-01T00:00:00.000Z', avoidAllergenIds: ['milk'] },
      { name: 'ゆい', createdAt: '2020-01-02T00:00:00.000Z' },
    ],
  });
});

it('starts with a self profile when the storage is empty', async () => {
  storage.entries.clear();

  expect((await loadState()).profiles).toMatchObject([{ isSelf: true, name: '' }]);
});

it('stores an added profile after the older ones', async () => {
  await (await loadState()).addProfile({ ...EMPTY_PROFILE_DETAILS, name: 'そうた' });

  expect(listNames(await loadState())).toEqual(['', 'はると', 'ゆい', 'そうた']);
});

it('keeps the self profile first although it is stored last', async () => {
  const { profiles, updateProfile } = await loadState();

  await updateProfile(profiles[0].id, () => ({ name: 'ママ' }));

  expect(listNames(await loadState())).toEqual(['ママ', 'はると', 'ゆい']);
});

it('applies concurrent updates one after the other', async () => {
  const { updateProfile } = await loadState();

  await Promise.all(
    ['egg', 'wheat'].map((id) =>
      updateProfile('profile-1', ({ avoidAllergenIds }) => ({
        avoidAllergenIds: [...avoidAllergenIds, id],
      })),
    ),
  );

  expect((await loadState()).profiles[1]?.avoidAllergenIds).toEqual(['milk', 'egg', 'wheat']);
});

it('removes a deleted profile from the storage', async () => {
  await (await loadState()).deleteProfile('profile-1');

  expect(listNames(await loadState())).toEqual(['', 'ゆい']);
});

it('ignores a second deletion of the same profile', async () => {
  const { deleteProfile } = await loadState();
  await deleteProfile('profile-1');

  await expect(deleteProfile('profile-1')).resolves.toBeUndefined();
});

it('rejects an update of a deleted profile', async () => {
  const { deleteProfile, updateProfile } = await loadState();
  await deleteProfile('profile-1');

  await expect(updateProfile('profile-1', () => ({ weightKg: 10 }))).rejects.toThrow(
    'profileId=profile-1 does not exist',
  );
});

it('rejects the deletion of the self profile', async () => {
  const { profiles, deleteProfile } = await loadState();

  await expect(deleteProfile(profiles[0].id)).rejects.toThrow('isSelf=true');
});

it('rejects the load when the storage cannot be read', async () => {
  storage.shouldFailRead = () => true;

  await expect(loadStore()).rejects.toThrow('Injected read failure');
});

it('opens a profile that was stored without birthMonth, avoidPurposes and avoidWords', async () => {
  const data = {
    id: 'old',
    createdAt: '2019-01-01T00:00:00.000Z',
    name: 'りく',
    weightKg: 9,
    avoidAllergenIds: ['egg'],
    avoidAdditiveIds: ['red_102'],
    isSelf: false,
  };
  storage.entries.set(
    'profile:2019-01-01T00:00:00.000Z:old',
    JSON.stringify({ formatVersion: 1, data }),
  );

  expect((await loadState()).profiles[1]).toEqual({
    ...data,
    birthMonth: null,
    avoidPurposes: [],
    avoidWords: [],
  });
});

describe.each<[string, (state: ProfilesState) => Promise<unknown>]>([
  ['addProfile', (state) => state.addProfile({ ...EMPTY_PROFILE_DETAILS, name: 'そうた' })],
  ['updateProfile', (state) => state.updateProfile('profile-1', () => ({ name: 'そうた' }))],
  ['deleteProfile', (state) => state.deleteProfile('profile-1')],
])('when the write of %s fails', (_actionName, runAction) => {
  async function failAction() {
    const store = await loadStore();
    storage.shouldFailWrite = () => true;
    await expect(runAction(store.getState())).rejects.toThrow('Injected write failure');
    storage.shouldFailWrite = () => false;
    return store;
  }

  it('leaves the state unchanged', async () => {
    const store = await failAction();

    expect(listNames(store.getState())).toEqual(['', 'はると', 'ゆい']);
  });

  it('loses nothing that was stored', async () => {
    await failAction();

    expect(listNames(await loadState())).toEqual(['', 'はると', 'ゆい']);
  });

  it('still runs the next write', async () => {
    const store = await failAction();

    await store.getState().deleteProfile('profile-2');

    expect(listNames(store.getState())).toEqual(['', 'はると']);
  });
});

describe('with a corrupt record', () => {
  beforeEach(() => {
    storage.entries.set('profile:corrupt', '{"formatVersion":1,');
  });

  it('loads the other profiles', async () => {
    expect(listNames(await loadState())).toEqual(['', 'はると', 'ゆい']);
  });

  it('counts it', async () => {
    expect((await loadState()).unreadableCount).toBe(1);
  });

  it('stops counting it once it is archived', async () => {
    await (await loadState()).archiveUnreadableProfiles();

    expect((await loadState()).unreadableCount).toBe(0);
  });

  it('keeps its content when it is archived', async () => {
    await (await loadState()).archiveUnreadableProfiles();

    expect([...storage.entries.values()]).toContain('{"formatVersion":1,');
  });
});
