import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScanHistory } from '@/hooks/useScans';

import { HistorySkeleton } from './HistorySkeleton';

interface HistoryPlaceholderProps {
  status: ScanHistory['status'];
  query: string;
  onRetry: () => void;
  onClearSearch: () => void;
  onScan: () => void;
}

/** Says why there is no row. Only a completely loaded history can be empty or have no results. */
export function HistoryPlaceholder({
  status,
  query,
  onRetry,
  onClearSearch,
  onScan,
}: HistoryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const noResultsTitle =
    status === 'loaded' && query !== '' ? t('history.search.noResults', { query }) : undefined;
  useAnnouncement(noResultsTitle);

  if (status === 'loading') {
    return <HistorySkeleton />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={RotateCw}
        title={t('history.loadFailed.title')}
        message={t('history.loadFailed.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} style={styles.button} />
      </EmptyState>
    );
  }
  if (noResultsTitle !== undefined) {
    return (
      <EmptyState icon={Search} title={noResultsTitle} message={t('history.search.noResultsHint')}>
        <Button
          variant="secondary"
          label={t('common.clearSearch')}
          onPress={onClearSearch}
          style={styles.button}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState title={t('history.empty.title')} message={t('history.empty.message')}>
      <Button icon={ScanText} label={t('history.scan')} onPress={onScan} style={styles.button} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', minWidth: 200 } });
