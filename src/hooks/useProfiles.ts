import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Profile } from '@/domain/profile/profile';
import { useStores } from '@/stores/storesContext';

import { useSetting } from './useSetting';
import { useUpdateSettings } from './useUpdateSettings';

interface ProfileSelection {
  profiles: Profile[];
  /** False while Me is the only profile. */
  hasFamily: boolean;
  selectedProfile: Profile;
  selectProfile: (profileId: string) => void;
  getProfileName: (profile: Profile) => string;
}

export function useProfiles(): ProfileSelection {
  const { t } = useTranslation();
  const stores = useStores();
  const updateSettings = useUpdateSettings();
  const profiles = useStore(stores.profiles, (state) => state.profiles);
  const selectedProfileId = useSetting('selectedProfileId');

  return {
    profiles,
    hasFamily: profiles.length > 1,
    selectedProfile: profiles.find(({ id }) => id === selectedProfileId) ?? profiles[0],
    selectProfile: (profileId) => updateSettings({ selectedProfileId: profileId }),
    getProfileName: (profile) => profile.name || t('common.me'),
  };
}
