import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/status/EmptyState';
import type { ScanHistory } from '@/hooks/useScans';

import { HistorySkeleton } from './HistorySkeleton';
import { NoSearchResults } from './NoSearchResults';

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

  if (status === 'loading') {
    return <HistorySkeleton />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={RotateCw}
        title={t('common.historyLoadFailed')}
        message={t('history.loadFailed.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} style={styles.button} />
      </EmptyState>
    );
  }
  if (query !== '') {
    return <NoSearchResults query={query} onClearSearch={onClearSearch} />;
  }
  return (
    <EmptyState title={t('history.empty.title')} message={t('history.empty.message')}>
      <Button icon={ScanText} label={t('history.scan')} onPress={onScan} style={styles.button} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', minWidth: 200 } });
