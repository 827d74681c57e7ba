import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Allergen } from '@/domain/dictionary/allergens';
import { createUseStyles } from '@/theme/createUseStyles';
import { corners } from '@/theme/tokens';

import { AppText } from '../AppText';

export function TierTag({ tier }: Pick<Allergen, 'tier'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMandatory = tier === 'mandatory';

  return (
    <View style={[styles.tag, isMandatory && styles.filled]}>
      <AppText variant="tag" color={isMandatory ? 'onPrimary' : 'textSecondary'}>
        {t(`common.tiers.${tier}`)}
      </AppText>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  tag: {
    ...corners.tag,
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: colors.borderControl,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
