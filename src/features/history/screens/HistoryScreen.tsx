import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { InlineNotice } from '@/components/status/InlineNotice';
import { contentColumn } from '@/theme/tokens';

import { HistoryHeader } from '../components/HistoryHeader';
import { HistoryList } from '../components/HistoryList';
import { HistoryNotices } from '../components/HistoryNotices';
import { HistoryPlaceholder } from '../components/HistoryPlaceholder';
import { HistorySearchField } from '../components/HistorySearchField';
import { SelectionFooter } from '../components/SelectionFooter';
import { useHistoryScreen } from '../hooks/useHistoryScreen';

const COMPARED_SCAN_COUNT = 2;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, scans, retryLoad, search, selection, openScan, openScanTab, openDictionary } =
    useHistoryScreen();
  const { selectedScanIds } = selection;
  const isSelecting = selectedScanIds !== null;
  const canCompare = scans.length >= COMPARED_SCAN_COUNT;

  const listNotices = (
    <HistoryNotices>
      {status === 'failed' && (
        <InlineNotice
          tone="error"
          title={t('common.historyLoadFailed')}
          detail={t('history.loadFailed.partialMessage')}
          action={{ label: t('common.retry'), onPress: retryLoad }}
        />
      )}
      {isSelecting && status === 'loaded' && !canCompare && (
        <InlineNotice
          title={t('history.selection.needsAnotherScan')}
          action={{ label: t('history.scan'), onPress: openScanTab }}
        />
      )}
    </HistoryNotices>
  );

  return (
    <Screen>
      <HistoryHeader
        selection={selection}
        canCompare={canCompare}
        onOpenDictionary={openDictionary}
      />
      {search.isAvailable && (
        <HistorySearchField key={search.fieldKey} onQueryChange={search.setQuery} />
      )}
      {search.matchingScans.length > 0 ? (
        // The key starts each query at the top of its first page.
        <HistoryList
          key={`query:${search.query}`}
          scans={search.matchingScans}
          searchTerms={search.terms}
          isLoading={status === 'loading'}
          selectedScanIds={selectedScanIds}
          notices={listNotices}
          onPressScan={isSelecting ? selection.toggleScan : openScan}
        />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          <HistoryNotices />
          <View style={styles.placeholder}>
            <HistoryPlaceholder
              status={status}
              query={search.query.trim()}
              onRetry={retryLoad}
              onClearSearch={search.clearSearch}
              onScan={openScanTab}
            />
          </View>
        </ScrollView>
      )}
      {isSelecting && (
        <SelectionFooter
          isComplete={selectedScanIds.length === COMPARED_SCAN_COUNT}
          onCompare={selection.openComparison}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  placeholder: { ...contentColumn, flexGrow: 1 },
});
