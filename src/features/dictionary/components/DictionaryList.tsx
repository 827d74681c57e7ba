import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/layout/Divider';
import type { DictionaryItem } from '@/domain/dictionary/searchDictionary';
import { createUseStyles } from '@/theme/createUseStyles';
import { contentColumn, corners, spacing } from '@/theme/tokens';

export interface DictionaryListProps {
  items: DictionaryItem[];
  renderRow: (item: DictionaryItem) => ReactElement;
  header?: ReactElement;
}

/** Rows that together look like one card. New `items` start again from the top. */
export function DictionaryList({ items, renderRow, header }: DictionaryListProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<DictionaryItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [items]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) => (
        <View style={styles.column}>
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === items.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            {renderRow(item)}
          </View>
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}

      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  column: contentColumn,
  header: { ...contentColumn, paddingBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: corners.card.borderRadius,
    borderTopRightRadius: corners.card.borderRadius,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corners.card.borderRadius,
    borderBottomRightRadius: corners.card.borderRadius,
  },
}));
