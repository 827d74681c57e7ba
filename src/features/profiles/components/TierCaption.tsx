import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TierTag } from '@/components/chips/TierTag';
import type { AllergenTier } from '@/domain/dictionary/allergens';
import { spacing } from '@/theme/tokens';

interface TierCaptionProps {
  tier: AllergenTier;
  allergenCount: number;
}

export function TierCaption({ tier, allergenCount }: TierCaptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.caption}>
      <TierTag tier={tier} />
      <AppText variant="label" color="textSecondary">
        {t(`profiles.allergens.${tier}`, { count: allergenCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
