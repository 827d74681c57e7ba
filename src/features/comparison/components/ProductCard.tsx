import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { RadioMark } from '@/components/icons/RadioMark';
import { ScanThumbnail } from '@/components/ScanThumbnail';
import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { countAvoidedItems } from '@/domain/profile/profile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProductName } from '@/hooks/useProductName';
import { useProfiles } from '@/hooks/useProfiles';
import type { LoadedScan } from '@/hooks/useScan';
import { useFormatList } from '@/i18n/useFormatList';
import { createUseStyles } from '@/theme/createUseStyles';
import { getCardSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, spacing } from '@/theme/tokens';

interface ProductCardProps {
  product: LoadedScan;
  ordinal: number;
  onPress: () => void;
}

export function ProductCard({
  product: { scan, analysis },
  ordinal,
  onPress,
}: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { selectedProfile } = useProfiles();

  const name = useProductName(scan);
  const hitCount = findAvoidHits(analysis, selectedProfile).length;
  const hasHits = hitCount > 0;
  const summary = hasHits
    ? t('common.avoidedCount', { count: hitCount })
    : t(countAvoidedItems(selectedProfile) > 0 ? 'comparison.noHits' : 'common.emptyAvoidList');

  return (
    <Touchable
      aria-label={formatList([String(ordinal), name, summary])}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.column]}
    >
      <View style={styles.header}>
        {!isLargeText && <ScanThumbnail imageFileName={scan.imageFileNames[0]} size={44} />}
        <RadioMark isSelected ordinal={ordinal} />
      </View>
      <AppText variant="labelBold" style={styles.name}>
        {name}
      </AppText>
      <View style={[styles.summary, hasHits && styles.highlighted]}>
        {hasHits && <AvoidFlag color={colors.onHighlight} size={iconSizes.tiny} />}
        <AppText
          variant={hasHits ? 'labelBold' : 'label'}
          color={hasHits ? 'onHighlight' : 'textSecondary'}
          style={styles.summaryText}
        >
          {summary}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { ...getCardSurface(colors), gap: spacing.sm, padding: spacing.md },
  column: { flex: 1 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { flexGrow: 1 },
  summary: {
    ...corners.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: 5,
    backgroundColor: colors.surfaceSecondary,
  },
  highlighted: { backgroundColor: colors.highlight },
  summaryText: { flexShrink: 1 },
}));
