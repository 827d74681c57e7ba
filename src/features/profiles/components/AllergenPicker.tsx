import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import { getAllergenIcon } from '@/components/icons/getAllergenIcon';
import {
  type Allergen,
  type AllergenTier,
  findAllergen,
  getAllAllergens,
} from '@/domain/dictionary/allergens';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { AllergenCheckbox } from './AllergenCheckbox';
import { CheckboxAvoidChip } from './AvoidChip';
import { RemovableChipList } from './RemovableChipList';
import { TierCaption } from './TierCaption';
import { useListField } from '../hooks/useListField';

const COLLAPSED_CHIP_COUNT = 5;

function listAllergens(tier: AllergenTier): Allergen[] {
  return getAllAllergens().filter((allergen) => allergen.tier === tier);
}

interface AllergenPickerProps {
  /** Until expanded, omits the tier captions and the unselected chips. */
  isCompact?: boolean;
}

/** Mandatory allergens as pictured tiles and the others as chips. A selected one is always visible. */
export function AllergenPicker({ isCompact = false }: AllergenPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const { values: selectedIds, items, toggleValue } = useListField('avoidAllergenIds');
  // These stay visible when deselected, so that no chip disappears under the finger.
  const [initialIds] = useState(selectedIds);
  const [isExpanded, setIsExpanded] = useState(false);

  const mandatory = listAllergens('mandatory');
  const recommended = listAllergens('recommended');
  const former = listAllergens('formerlyRecommended');
  const collapsedChipCount = isCompact ? 0 : COLLAPSED_CHIP_COUNT;
  const alwaysVisible = recommended.filter(
    ({ id }, index) => index < collapsedChipCount || initialIds.includes(id),
  );
  // Expanding appends, so that a double tap on the expander cannot deselect a selected chip.
  const visibleRecommended = isExpanded
    ? [...new Set([...alwaysVisible, ...recommended])]
    : alwaysVisible;
  const hiddenCount = recommended.length - visibleRecommended.length;
  const isFormerVisible = hiddenCount === 0 || former.some(({ id }) => initialIds.includes(id));

  function renderChip(allergen: Allergen): ReactElement {
    return (
      <CheckboxAvoidChip
        key={allergen.id}
        name={getDisplayName(allergen, language)}
        isAvoided={selectedIds.includes(allergen.id)}
        onPress={() => toggleValue(allergen.id)}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.tier}>
        {!isCompact && <TierCaption tier="mandatory" allergenCount={mandatory.length} />}
        <View style={styles.grid}>
          {mandatory.map((allergen) => (
            <AllergenCheckbox
              key={allergen.id}
              name={getDisplayName(allergen, language)}
              icon={getAllergenIcon(allergen.id)}
              isAvoided={selectedIds.includes(allergen.id)}
              onPress={() => toggleValue(allergen.id)}
            />
          ))}
        </View>
      </View>
      <View style={styles.tier}>
        {(!isCompact || isExpanded) && (
          <TierCaption tier="recommended" allergenCount={recommended.length} />
        )}
        <ChipList>
          {visibleRecommended.map(renderChip)}
          {hiddenCount > 0 && (
            <Chip
              label={t(`profiles.allergens.${isCompact ? 'showOthers' : 'showMore'}`, {
                count: hiddenCount,
              })}
              colorPair={{ foreground: colors.primary, container: colors.primaryContainer }}
              trailing={<ChevronDown color={colors.primary} size={iconSizes.small} />}
              onPress={() => setIsExpanded(true)}
              style={visibleRecommended.length === 0 && styles.centered}
            />
          )}
        </ChipList>
      </View>
      {isFormerVisible && (
        <View style={styles.tier}>
          <TierCaption tier="formerlyRecommended" allergenCount={former.length} />
          <ChipList>{former.map(renderChip)}</ChipList>
        </View>
      )}
      <RemovableChipList items={items.filter(({ value }) => findAllergen(value) === undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  tier: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  centered: { marginHorizontal: 'auto' },
});
