import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/Divider';
import type { DictionaryItem } from '@/domain/dictionary/searchDictionary';
import { createUseStyles } from '@/theme/createUseStyles';
import { contentColumn, corners, spacing } from '@/theme/tokens';

/** FlashList mounts every row of its data when it has no size, as under a covering screen. */
const PAGE_SIZE = 60;

export interface DictionaryListProps {
  items: DictionaryItem[];
  renderRow: (item: DictionaryItem) => ReactElement;
  header?: ReactElement;
}

/** Rows that together look like one card. New `items` start again from the top. */
export function DictionaryList({ items, renderRow, header }: DictionaryListProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<DictionaryItem>>(null);
  const [paging, setPaging] = useState({ items, rowCount: PAGE_SIZE });
  const rowCount = paging.items === items ? paging.rowCount : PAGE_SIZE;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [items]);

  function loadNextPage(): void {
    if (navigation.isFocused() && rowCount < items.length) {
      setPaging({ items, rowCount: rowCount + PAGE_SIZE });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items.slice(0, rowCount)}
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
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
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
