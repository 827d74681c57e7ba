import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { playHaptic } from '@/device/haptics';
import type { Profile } from '@/domain/profile/profile';
import { useGoBack } from '@/hooks/useGoBack';
import { useTimeout } from '@/hooks/useTimeout';
import type { RootStackParamList } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

import { type ProfileForm, useProfileForm } from './useProfileForm';

/** Longer than the screen transition. `autoFocus` would fire while the closing sheet still holds the focus. */
const FOCUS_DELAY_MS = 400;

export interface ProfileEditor extends ProfileForm {
  /** As it was when the editor opened. Undefined for a new profile. */
  profile: Profile | undefined;
  /** True once the profile is saved or deleted, which closes the editor. */
  isFinished: boolean;
  deleteProfile: (profileId: string) => Promise<void>;
}

export function useProfileEditor(params: RootStackParamList['ProfileEditor']): ProfileEditor {
  const { t } = useTranslation();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const goBack = useGoBack();
  const [profile] = useState(() =>
    stores.profiles.getState().profiles.find(({ id }) => id === params?.profileId),
  );
  const [isDeleted, setIsDeleted] = useState(false);
  const profileForm = useProfileForm(profile);
  const isFinished = isDeleted || profileForm.saveStatus === 'saved';

  const { setFocus } = profileForm.form;
  useTimeout(() => setFocus('weightText'), params?.focusesWeight ? FOCUS_DELAY_MS : null);

  // An effect, so that the unsaved-changes guard is already off when the screen closes.
  const closeEditor = useEffectEvent(() => goBack());
  useEffect(() => {
    if (isFinished) {
      closeEditor();
    }
  }, [isFinished]);

  async function deleteProfile(profileId: string): Promise<void> {
    try {
      await stores.profiles.getState().deleteProfile(profileId);
      setIsDeleted(true);
    } catch {
      playHaptic('error');
      showSnackbar({ message: t('common.deleteFailed') });
    }
  }

  return { ...profileForm, profile, isFinished, deleteProfile };
}
