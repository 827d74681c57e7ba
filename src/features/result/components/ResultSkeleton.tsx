import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCAN_THUMBNAIL_SIZE } from '@/components/ScanThumbnail';
import { Skeleton } from '@/components/status/Skeleton';
import { spacing } from '@/theme/tokens';

export function ResultSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.body}>
      <View style={styles.product}>
        <Skeleton width={SCAN_THUMBNAIL_SIZE} height={SCAN_THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <Skeleton width="80%" height={22} />
          <Skeleton width="50%" />
        </View>
      </View>
      <Skeleton height={52} />
      <Skeleton height={92} />
      <Skeleton width="30%" height={20} />
      <Skeleton height={180} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
