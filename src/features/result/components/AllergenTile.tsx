import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { TierTag } from '@/components/chips/TierTag';
import { getAllergen } from '@/domain/dictionary/allergens';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import type { AllergenMatch } from '@/domain/label/labelAnalysis';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/i18n/useLanguage';

import { ItemTile } from './ItemTile';
import { useDescribeItem } from '../hooks/useDescribeItem';

/** The characters of a name and its tag that fit in one of two columns: ゼラチン and 推奨. */
const MAX_HALF_WIDTH_LENGTH = 6;

export interface AllergenItemProps {
  match: AllergenMatch;
  isAvoided: boolean;
  onPress: () => void;
}

export function AllergenTile({ match, isAvoided, onPress }: AllergenItemProps): ReactElement {
  const { t } = useTranslation();
  const describeItem = useDescribeItem();
  const allergen = getAllergen(match.allergenId);
  const name = getDisplayName(allergen, useLanguage());
  const tierName = t(`common.tiers.${allergen.tier}`);
  const isFullWidth = useIsLargeText() || name.length + tierName.length > MAX_HALF_WIDTH_LENGTH;

  return (
    <Touchable
      aria-label={describeItem([name, tierName, match.matchedText], isAvoided)}
      onPress={onPress}
      style={isFullWidth ? styles.fullWidth : styles.halfWidth}
    >
      <ItemTile
        name={name}
        printedText={match.matchedText}
        isAvoided={isAvoided}
        tag={<TierTag tier={allergen.tier} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '45%', minWidth: 138 },
});
