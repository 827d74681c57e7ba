import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/buttons/Touchable';
import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { type AvoidList, countAvoidedItems, type Profile } from '@/domain/profile/profile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createUseStyles } from '@/theme/createUseStyles';
import { getCardSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { useAvoidedItemName } from '../hooks/useAvoidedItemName';

/** Allergens are all shown, even beyond this count. */
const MAX_CHIP_COUNT = 8;
const LIST_NAMES: (keyof AvoidList)[] = [
  'avoidAllergenIds',
  'avoidWords',
  'avoidPurposes',
  'avoidAdditiveIds',
];

interface ProfileCardProps {
  profile: Profile;
  name: string;
  onPress: () => void;
}

export function ProfileCard({ profile, name, onPress }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const getAvoidedItemName = useAvoidedItemName();

  const { weightKg } = profile;
  const avoidedCount = countAvoidedItems(profile);
  const summary = [
    weightKg === null ? t('profiles.noWeight') : t('profiles.weight', { weightKg }),
    avoidedCount === 0
      ? t('common.emptyAvoidList')
      : t('common.avoidedCount', { count: avoidedCount }),
  ].join(isNarrowWindow || isLargeText ? '\n' : ' · ');
  const shownItems = LIST_NAMES.flatMap((listName) =>
    profile[listName].map((value) => ({ listName, value })),
  ).slice(0, Math.max(MAX_CHIP_COUNT, profile.avoidAllergenIds.length));
  const hiddenCount = avoidedCount - shownItems.length;

  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Avatar profile={profile} />
        <View style={styles.texts}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="label" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <ChevronRight color={colors.textSecondary} size={iconSizes.regular} />
      </View>
      {avoidedCount > 0 && (
        <ChipList>
          {shownItems.map(({ listName, value }) => (
            <Chip
              key={`${listName}:${value}`}
              size="small"
              label={getAvoidedItemName(listName, value)}
              icon={AvoidFlag}
              colorPair={{ foreground: colors.textPrimary, container: colors.highlightContainer }}
            />
          ))}
          {hiddenCount > 0 && (
            <Chip size="small" label={t('profiles.moreItems', { count: hiddenCount })} />
          )}
        </ChipList>
      )}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { ...getCardSurface(colors), gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
