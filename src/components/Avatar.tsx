import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Purpose } from '@/domain/dictionary/purpose';
import type { Profile } from '@/domain/profile/profile';
import { useProfiles } from '@/hooks/useProfiles';
import { useTheme } from '@/theme/theme';
import { corners } from '@/theme/tokens';

import { AppText } from './AppText';

/** Avatars reuse the purposes' color pairs, ordered so that neighbors differ. */
const AVATAR_PALETTE: Purpose[] = [
  'preservative',
  'emulsifier',
  'sweetener',
  'acidulant',
  'flavouring',
  'seasoning',
  'thickener',
  'colour',
];

interface AvatarProps {
  profile: Profile;
  size?: number;
}

export function Avatar({ profile, size = 48 }: AvatarProps): ReactElement {
  const { purposeColors } = useTheme();
  const { profiles, getProfileName } = useProfiles();
  const profileIndex = profiles.findIndex(({ id }) => id === profile.id);
  const { foreground, container } =
    purposeColors[AVATAR_PALETTE[profileIndex % AVATAR_PALETTE.length] ?? 'other'];
  const [initial] = getProfileName(profile);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: container }]}
    >
      <AppText
        variant={size >= 48 ? 'title' : 'heading'}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { ...corners.full, alignItems: 'center', justifyContent: 'center' },
});
