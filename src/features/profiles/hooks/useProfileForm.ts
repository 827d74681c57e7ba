import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { playHaptic } from '@/device/haptics';
import { EMPTY_PROFILE_DETAILS, type Profile, type ProfileDetails } from '@/domain/profile/profile';
import {
  createProfileFormSchema,
  type ProfileFormValues,
  toProfileFormValues,
} from '@/domain/profile/profileForm';
import { useRunExclusively } from '@/hooks/useRunExclusively';
import { useStores } from '@/stores/storesContext';

type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

export interface ProfileForm {
  form: UseFormReturn<ProfileFormValues, unknown, ProfileDetails>;
  saveStatus: SaveStatus;
  /** Validates and stores the form. The input stays when either fails. */
  saveProfile: (onSaved?: (profileId: string) => void) => Promise<void>;
}

/** Without `profile`, the first save creates one and later saves update it. */
export function useProfileForm(profile: Profile | undefined): ProfileForm {
  const stores = useStores();
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const profileIdRef = useRef(profile?.id);
  const runExclusively = useRunExclusively();
  const form = useForm({
    defaultValues: toProfileFormValues(profile ?? EMPTY_PROFILE_DETAILS),
    resolver: zodResolver(createProfileFormSchema({ isSelf: profile?.isSelf ?? false })),
    mode: 'onBlur',
    reValidateMode: 'onBlur',
  });

  async function writeProfile(details: ProfileDetails): Promise<string> {
    const { addProfile, updateProfile } = stores.profiles.getState();
    if (profileIdRef.current === undefined) {
      profileIdRef.current = (await addProfile(details)).id;
    } else {
      await updateProfile(profileIdRef.current, () => details);
    }
    return profileIdRef.current;
  }

  function saveProfile(onSaved?: (profileId: string) => void): Promise<void> {
    const submitForm = form.handleSubmit(async (details) => {
      setSaveStatus('saving');
      Keyboard.dismiss();
      try {
        const profileId = await writeProfile(details);
        form.reset(toProfileFormValues(details));
        playHaptic('success');
        setSaveStatus('saved');
        onSaved?.(profileId);
      } catch {
        playHaptic('error');
        setSaveStatus('failed');
      }
    });
    return runExclusively(submitForm);
  }

  return { form, saveStatus, saveProfile };
}
