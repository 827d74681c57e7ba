import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { SCAN_THUMBNAIL_SIZE } from '@/components/ScanThumbnail';
import { Skeleton } from '@/components/status/Skeleton';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import { historyRowLayout } from './historyRowLayout';

const NAME_WIDTHS = ['78%', '52%', '64%', '70%', '46%'] as const;

export function HistorySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={styles.heading}>
        <Skeleton width={40} height={12} />
      </View>
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} style={styles.row}>
          <Skeleton width={SCAN_THUMBNAIL_SIZE} height={SCAN_THUMBNAIL_SIZE} />
          <View style={styles.texts}>
            <Skeleton width={nameWidth} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  row: { ...historyRowLayout, marginBottom: spacing.sm },
  texts: { flex: 1, gap: spacing.md },
});
