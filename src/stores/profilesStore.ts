import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_PROFILE_DETAILS, type Profile, type ProfileDetails } from '@/domain/profile/profile';
import type { Services } from '@/services/services';
import { createProfileRepository } from '@/storage/profileRepository';

import { createTaskQueue } from './taskQueue';

/** Each write changes the state only after it is stored, and otherwise rejects. */
export interface ProfilesState {
  /** The user's own profile, then the others from oldest to newest. */
  profiles: [Profile, ...Profile[]];
  unreadableCount: number;
  loadProfiles: () => Promise<void>;
  addProfile: (details: ProfileDetails) => Promise<Profile>;
  /** `getChanges` receives the profile as all earlier writes left it. */
  updateProfile: (
    profileId: string,
    getChanges: (profile: Profile) => Partial<ProfileDetails>,
  ) => Promise<void>;
  deleteProfile: (profileId: string) => Promise<void>;
  /** Keeps the unreadable records under other keys, where they are no longer counted. */
  archiveUnreadableProfiles: () => Promise<void>;
}

export function createProfilesStore({
  keyValueStorage,
  generateId,
}: Pick<Services, 'keyValueStorage' | 'generateId'>): StoreApi<ProfilesState> {
  const repository = createProfileRepository(keyValueStorage);
  const enqueueWrite = createTaskQueue();

  function createProfile(details: ProfileDetails): Profile {
    return { ...details, id: generateId(), createdAt: new Date().toISOString(), isSelf: false };
  }

  // Stored at its first edit. A new id keeps it from overwriting an unreadable predecessor.
  const defaultSelfProfile: Profile = { ...createProfile(EMPTY_PROFILE_DETAILS), isSelf: true };

  return createStore<ProfilesState>((set, get) => {
    function setProfiles(profiles: Profile[]): void {
      const selfProfile = profiles.find(({ isSelf }) => isSelf) ?? defaultSelfProfile;
      set({ profiles: [selfProfile, ...profiles.filter((profile) => profile !== selfProfile)] });
    }

    function findProfile(profileId: string): Profile | undefined {
      return get().profiles.find(({ id }) => id === profileId);
    }

    return {
      profiles: [defaultSelfProfile],
      unreadableCount: 0,

      async loadProfiles() {
        const { records, unreadableCount } = await repository.readAllRecords();
        setProfiles(records);
        set({ unreadableCount });
      },

      addProfile: (details) =>
        enqueueWrite(async () => {
          const profile = createProfile(details);
          await repository.writeRecords([profile]);
          setProfiles([...get().profiles, profile]);
          return profile;
        }),

      updateProfile: (profileId, getChanges) =>
        enqueueWrite(async () => {
          const profile = findProfile(profileId);
          if (profile === undefined) {
            throw new Error(`profileId=${profileId} does not exist`);
          }
          const updatedProfile = { ...profile, ...getChanges(profile) };
          await repository.writeRecords([updatedProfile]);
          setProfiles(get().profiles.map((other) => (other === profile ? updatedProfile : other)));
        }),

      deleteProfile: (profileId) =>
        enqueueWrite(async () => {
          const profile = findProfile(profileId);
          if (profile?.isSelf) {
            throw new Error(`profileId=${profileId} has isSelf=true and cannot be deleted`);
          }
          if (profile !== undefined) {
            await repository.deleteRecord(profile);
            setProfiles(get().profiles.filter((other) => other !== profile));
          }
        }),

      archiveUnreadableProfiles: () =>
        enqueueWrite(async () => {
          await repository.archiveUnreadableRecords();
          set({ unreadableCount: 0 });
        }),
    };
  });
}
