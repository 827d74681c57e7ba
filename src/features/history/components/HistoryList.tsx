import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStore } from 'zustand';

import type { HistoryItem } from '@/domain/history/historyItems';
import type { SearchTerm } from '@/domain/history/searchTerms';
import type { Scan } from '@/domain/scan/scan';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/stores/storesContext';
import { contentColumn, spacing } from '@/theme/tokens';

import { HistoryRow } from './HistoryRow';
import { ListHeading } from './ListHeading';
import { ProfileMenu } from './ProfileMenu';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteScan } from '../hooks/useDeleteScan';
import { useHistoryItems } from '../hooks/useHistoryItems';

/** Lets the last row scroll clear of the snackbar. */
const BOTTOM_PADDING = 80;

interface HistoryListProps {
  scans: Scan[];
  searchTerms: SearchTerm[];
  isLoading: boolean;
  selectedScanIds: string[] | null;
  notices: ReactElement;
  onPressScan: (scanId: string) => void;
}

export function HistoryList({
  scans,
  searchTerms,
  isLoading,
  selectedScanIds,
  notices,
  onPressScan,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const { selectedProfile } = useProfiles();
  const failedScanIds = useStore(useStores().scans, (state) => state.failedScanIds);
  const deleteScan = useDeleteScan();
  const isSearching = searchTerms.length > 0;
  const { items, formatDay, formatTime, showNextPage } = useHistoryItems(scans, !isSearching);
  const openSwipeableRef = useRef<SwipeableMethods | null>(null);

  const resultCount = t(`history.search.${isLoading ? 'partialResultCount' : 'resultCount'}`, {
    count: scans.length,
  });
  useAnnouncement(isSearching && !isLoading ? resultCount : undefined);

  function replaceOpenSwipeable(swipeable: SwipeableMethods | null): void {
    if (openSwipeableRef.current !== swipeable) {
      openSwipeableRef.current?.close();
      openSwipeableRef.current = swipeable;
    }
  }

  function renderItem({
    item: { type, scan },
    index,
  }: ListRenderItemInfo<HistoryItem>): ReactElement {
    if (type === 'day') {
      return (
        <ListHeading title={formatDay(scan.createdAt)}>
          {index === 0 && <ProfileMenu />}
        </ListHeading>
      );
    }
    const row = (
      <HistoryRow
        scan={scan}
        timeLabel={formatTime(scan.createdAt)}
        avoidList={selectedProfile}
        searchTerms={searchTerms}
        hasSaveFailed={failedScanIds.includes(scan.id)}
        selectionIndex={selectedScanIds?.indexOf(scan.id)}
        onPress={onPressScan}
        onDelete={deleteScan}
      />
    );
    return (
      <View style={styles.item}>
        {selectedScanIds === null ? (
          // Without the key, a recycled row would inherit the open state of another scan.
          <SwipeToDelete
            key={scan.id}
            onDelete={() => deleteScan(scan.id)}
            onSwipeStart={replaceOpenSwipeable}
          >
            {row}
          </SwipeToDelete>
        ) : (
          row
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ type, scan }) => `${type}:${scan.id}`}
      getItemType={({ type }) => type}
      ListHeaderComponent={
        <>
          {notices}
          {isSearching && (
            <ListHeading title={resultCount}>
              <ProfileMenu />
            </ListHeading>
          )}
        </>
      }
      // Maintaining the position would leave a new scan above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => replaceOpenSwipeable(null)}
      onEndReached={showNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
  item: { ...contentColumn, paddingBottom: spacing.sm },
});
