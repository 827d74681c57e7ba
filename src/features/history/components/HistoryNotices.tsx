import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { InlineNotice } from '@/components/status/InlineNotice';
import { useStores } from '@/stores/storesContext';
import { contentColumn, spacing } from '@/theme/tokens';

/** Reports failed saves and unreadable records, after the notices passed as children. */
export function HistoryNotices({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation();
  const { scans } = useStores();
  const failedScanIds = useStore(scans, (state) => state.failedScanIds);
  const unreadableCount = useStore(scans, (state) => state.unreadableCount);
  if (failedScanIds.length + unreadableCount + Children.toArray(children).length === 0) {
    return null;
  }

  function retrySaves(): void {
    failedScanIds.forEach((scanId) => void scans.getState().retrySave(scanId));
  }

  return (
    <View style={styles.notices}>
      {children}
      {failedScanIds.length > 0 && (
        <InlineNotice
          tone="error"
          title={t('history.saveFailed.title', { count: failedScanIds.length })}
          detail={t('history.saveFailed.message')}
          action={{ label: t('history.saveFailed.retry'), onPress: retrySaves }}
        />
      )}
      {unreadableCount > 0 && (
        <InlineNotice
          title={t('history.unreadable.title', { count: unreadableCount })}
          detail={t('history.unreadable.message')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.sm },
});
