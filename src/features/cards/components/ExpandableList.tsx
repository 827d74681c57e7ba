import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { ListCard } from '@/components/lists/ListCard';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

const COLLAPSED_ROW_COUNT = 3;
/** A sheet's body is not virtualized, so one press mounts at most this many rows. */
const PAGE_SIZE = 40;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** Returns a row with a key. */
  renderItem: (item: Item, index: number) => ReactElement;
}

export function ExpandableList<Item>({
  items,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  // A single hidden row would take no more space than the button that reveals it.
  const visibleItems = items.length <= rowLimit + 1 ? items : items.slice(0, rowLimit);
  const hiddenCount = items.length - visibleItems.length;

  return (
    <ListCard>
      {visibleItems.map(renderItem)}
      {hiddenCount > 0 && (
        <Touchable onPress={() => setRowLimit(rowLimit + PAGE_SIZE)} style={styles.expander}>
          <AppText variant="bodyBold" color="primary" style={styles.label}>
            {hiddenCount <= PAGE_SIZE
              ? t('cards.showAll', { total: items.length })
              : t('cards.showMore', { remaining: hiddenCount })}
          </AppText>
          <ChevronDown color={colors.primary} size={iconSizes.regular} />
        </Touchable>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  expander: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
