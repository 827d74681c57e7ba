import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { Chip } from '@/components/chips/Chip';
import { getItemName } from '@/domain/dictionary/getItemName';
import { MATCH_TYPE_ICONS } from '@/features/cards';
import { useLanguage } from '@/i18n/useLanguage';
import { createUseStyles } from '@/theme/createUseStyles';
import { getDashedOutline } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { iconSizes, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import type { AllergenItemProps } from './AllergenTile';
import { useDescribeItem } from '../hooks/useDescribeItem';

export function IndirectAllergenRow({
  match,
  isAvoided,
  onPress,
}: AllergenItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const describeItem = useDescribeItem();
  const { allergenId, matchType, matchedText } = match;
  const name = getItemName(allergenId, useLanguage());
  const reason = t(`cards.matchTypes.${matchType}`);
  const isRepeatedName = matchType === 'precautionary' && matchedText === name;
  const evidence = isRepeatedName ? t('result.allergens.precautionaryStatement') : matchedText;
  const Icon = MATCH_TYPE_ICONS[matchType];

  return (
    <Touchable
      aria-label={describeItem([name, reason, evidence], isAvoided)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.explanation}>
        <Icon color={colors.textSecondary} size={iconSizes.small} />
        <View style={styles.texts}>
          <AppText variant="labelBold" color="textSecondary">
            {reason}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {evidence}
          </AppText>
        </View>
      </View>
      <View aria-hidden style={styles.chipCell}>
        <Chip label={name} isAvoided={isAvoided} style={!isAvoided && styles.dashedChip} />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  explanation: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  chipCell: { maxWidth: '100%' },
  dashedChip: { ...getDashedOutline(colors), backgroundColor: colors.surface },
}));
