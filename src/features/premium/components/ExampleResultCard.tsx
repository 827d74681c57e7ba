import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import { PURPOSE_ICONS } from '@/components/icons/purposeIcons';
import { Card } from '@/components/layout/Card';
import { ScanThumbnail } from '@/components/ScanThumbnail';
import { Skeleton } from '@/components/status/Skeleton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProductName } from '@/hooks/useProductName';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, spacing } from '@/theme/tokens';

import { SampleThumbnail } from './SampleThumbnail';
import { useExampleResult } from '../hooks/useExampleResult';

const THUMBNAIL_SIZE = 44;
const SKELETON_HEIGHT = 122;

export function ExampleResultCard(): ReactElement {
  const { t } = useTranslation();
  const { purposeColors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const example = useExampleResult();
  const productName = useProductName(
    example?.scan ?? { productName: t('premium.example.sampleProductName') },
  );
  if (example === null) {
    return <Skeleton height={SKELETON_HEIGHT} />;
  }

  const { scan, findings, totalCount } = example;
  const shownCount = findings.length;
  const thumbnail = scan ? (
    <ScanThumbnail imageFileName={scan.imageFileNames[0]} size={THUMBNAIL_SIZE} />
  ) : (
    <SampleThumbnail size={THUMBNAIL_SIZE} />
  );

  return (
    <View style={styles.frame}>
      <Card style={styles.card}>
        <View style={styles.header}>
          {!isLargeText && thumbnail}
          <View style={styles.texts}>
            <AppText variant="footnote" color="textSecondary">
              {shownCount < totalCount
                ? t('premium.example.excerptCaption', { shownCount, totalCount })
                : t('premium.example.caption')}
            </AppText>
            <AppText variant="bodyBold" numberOfLines={2}>
              {productName}
            </AppText>
          </View>
        </View>
        <ChipList>
          {findings.map(({ id, name, purpose, isAvoided }) => (
            <Chip
              key={id}
              size="small"
              label={name}
              icon={purpose && PURPOSE_ICONS[purpose]}
              colorPair={purpose && purposeColors[purpose]}
              isAvoided={isAvoided}
            />
          ))}
        </ChipList>
      </Card>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  frame: { ...corners.card, padding: spacing.sm, backgroundColor: colors.primaryContainer },
  card: { ...corners.field, gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
