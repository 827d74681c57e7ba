import type { Profile } from '@/domain/profile/profile';

import { useProfiles } from './useProfiles';

type ProfileNameOptions = { name: string; context: 'me' | undefined };

/** Translation options for a profile's name. The context `me` lets English say "my", not "Me's". */
export function useProfileNameOptions(profile: Profile): ProfileNameOptions {
  const { getProfileName } = useProfiles();
  return { name: getProfileName(profile), context: profile.name === '' ? 'me' : undefined };
}
