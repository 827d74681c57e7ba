import { canBeTooYoungForAdi } from '@/domain/infant/infantAge';
import type { Profile } from '@/domain/profile/profile';
import { useProfiles } from '@/hooks/useProfiles';

interface GuideProfile {
  profile: Profile;
  isTooYoung: boolean;
  /** The weight to multiply by: null when none is stored or the child can be too young. */
  weightKg: number | null;
}

export function useGuideProfile(): GuideProfile {
  const profile = useProfiles().selectedProfile;
  const isTooYoung = canBeTooYoungForAdi(profile.birthMonth, new Date());
  return { profile, isTooYoung, weightKg: isTooYoung ? null : profile.weightKg };
}
