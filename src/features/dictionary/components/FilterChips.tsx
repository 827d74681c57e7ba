import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chips/Chip';
import { PURPOSE_ICONS } from '@/components/icons/purposeIcons';
import { playHaptic } from '@/device/haptics';
import { type DictionaryFilter, isPurposeFilter } from '@/domain/dictionary/dictionaryFilter';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';
import { contentColumn, spacing } from '@/theme/tokens';

interface FilterChipsProps {
  filters: DictionaryFilter[];
  selectedFilter: DictionaryFilter;
  onSelect: (filter: DictionaryFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  filters,
  selectedFilter,
  onSelect,
}: FilterChipsProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {filters.map((filter) => {
        const isSelected = filter === selectedFilter;
        return (
          <Chip
            key={filter}
            role="radio"
            aria-checked={isSelected}
            label={
              isPurposeFilter(filter)
                ? PURPOSE_NAMES[filter][language]
                : t(`dictionary.filters.${filter}`)
            }
            icon={isPurposeFilter(filter) ? PURPOSE_ICONS[filter] : undefined}
            colorPair={
              isSelected
                ? { foreground: colors.onPrimary, container: colors.primary }
                : { foreground: colors.textPrimary, container: colors.surface }
            }
            onPress={() => {
              playHaptic('selection');
              onSelect(filter);
            }}
            style={{ borderWidth: 1, borderColor: isSelected ? colors.primary : colors.border }}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { ...contentColumn, paddingHorizontal: 0, flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
