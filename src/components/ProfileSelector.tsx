import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { playHaptic } from '@/device/haptics';
import type { Profile } from '@/domain/profile/profile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfiles } from '@/hooks/useProfiles';
import { useFormatList } from '@/i18n/useFormatList';
import { createUseStyles } from '@/theme/createUseStyles';
import { corners, durationsMs, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './buttons/Touchable';

const CROSS_FADE = {
  transitionProperty: 'opacity',
  transitionDuration: durationsMs.selection,
} as const;

interface ProfileSelectorProps extends PropsWithChildren {
  getHitCount: (profile: Profile) => number;
}

/** Wraps rather than scrolls, so that no member's count is hidden. `children` is a last segment. */
export function ProfileSelector({ getHitCount, children }: ProfileSelectorProps): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { profiles, selectedProfile, selectProfile, getProfileName } = useProfiles();

  return (
    <View role="radiogroup" aria-label={t('result.profileSelector')} style={styles.track}>
      {profiles.map((profile) => {
        const name = getProfileName(profile);
        const hitCount = getHitCount(profile);
        const isSelected = profile.id === selectedProfile.id;
        return (
          <Touchable
            key={profile.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatList([name, t('common.avoidedCount', { count: hitCount })])}
            onPress={() => {
              playHaptic('selection');
              selectProfile(profile.id);
            }}
            style={[styles.cell, styles.segment, !isLargeText && styles.sharedRow]}
          >
            <Animated.View
              style={[styles.selection, CROSS_FADE, { opacity: isSelected ? 1 : 0 }]}
            />
            <AppText
              variant="bodyBold"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </AppText>
            <View style={[styles.count, hitCount > 0 && styles.highlightedCount]}>
              <AppText variant="labelBold" color={hitCount > 0 ? 'onHighlight' : 'textSecondary'}>
                {hitCount}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      {children && <View style={styles.cell}>{children}</View>}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: MIN_TOUCH_TARGET / 2 + spacing.xs,
    backgroundColor: colors.surfaceSecondary,
  },
  // Three in a row. Yoga includes the track's padding in the percentage's base, so 33% would wrap.
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  // Leaves room for a second segment beside a long name.
  sharedRow: { maxWidth: '66%' },
  segment: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  selection: { ...StyleSheet.absoluteFill, ...corners.full, backgroundColor: colors.primary },
  name: { flexShrink: 1 },
  count: {
    ...corners.full,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    backgroundColor: colors.surface,
  },
  highlightedCount: { backgroundColor: colors.highlight },
}));
