import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { IconText } from '@/components/icons/IconText';
import { RadioMark } from '@/components/icons/RadioMark';
import { ScanThumbnail } from '@/components/ScanThumbnail';
import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { findSearchExcerpt } from '@/domain/history/findSearchExcerpt';
import type { SearchTerm } from '@/domain/history/searchTerms';
import type { AvoidList } from '@/domain/profile/profile';
import type { Scan } from '@/domain/scan/scan';
import { getScanAnalysis } from '@/domain/scan/scanAnalysis';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProductName } from '@/hooks/useProductName';
import { useFormatList } from '@/i18n/useFormatList';
import { createUseStyles } from '@/theme/createUseStyles';
import { getCardSurface, getEmphasizedOutline } from '@/theme/surfaces';
import { spacing } from '@/theme/tokens';

import { historyRowLayout } from './historyRowLayout';
import { HitCountBadge } from './HitCountBadge';

interface HistoryRowProps {
  scan: Scan;
  timeLabel: string;
  avoidList: AvoidList;
  searchTerms: SearchTerm[];
  hasSaveFailed: boolean;
  /** While choosing two scans: the index in the selection, or -1. */
  selectionIndex: number | undefined;
  onPress: (scanId: string) => void;
  onDelete: (scanId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  scan,
  timeLabel,
  avoidList,
  searchTerms,
  hasSaveFailed,
  selectionIndex,
  onPress,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const analysis = getScanAnalysis(scan);
  const hitCount = findAvoidHits(analysis, avoidList).length;
  const excerpt = findSearchExcerpt(analysis, searchTerms);
  const name = useProductName(scan);
  const allergenLabel = t('history.row.allergenCount', { count: analysis.allergens.length });
  const additiveLabel = t('history.row.additiveCount', { count: analysis.additives.length });
  const spokenParts = [
    name,
    hitCount > 0 && t('common.avoidedCount', { count: hitCount }),
    excerpt?.match ?? allergenLabel + additiveLabel,
    timeLabel,
    hasSaveFailed && t('history.row.notSaved'),
  ];
  const isSelecting = selectionIndex !== undefined;
  const isSelected = isSelecting && selectionIndex >= 0;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={formatList(spokenParts)}
      accessibilityActions={isSelecting ? [] : [{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' && onDelete(scan.id)
      }
      onPress={() => onPress(scan.id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {isSelecting && <RadioMark isSelected={isSelected} ordinal={selectionIndex + 1} />}
      {!isLargeText && <ScanThumbnail imageFileName={scan.imageFileNames[0]} />}
      <View style={styles.texts}>
        <View style={!isLargeText && styles.line}>
          <AppText
            variant="bodyBold"
            numberOfLines={isLargeText ? undefined : 2}
            style={styles.lineText}
          >
            {name}
          </AppText>
          {!isSelecting && (
            <AppText variant="footnote" color="textSecondary" style={styles.time}>
              {timeLabel}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          {excerpt ? (
            <AppText
              variant="label"
              color="textSecondary"
              numberOfLines={isLargeText ? 2 : 1}
              style={styles.lineText}
            >
              {excerpt.before}
              <AppText variant="labelBold" style={styles.match}>
                {excerpt.match}
              </AppText>
              {excerpt.after}
            </AppText>
          ) : (
            <View style={styles.counts}>
              <AppText variant="label" color="textSecondary">
                {allergenLabel}
              </AppText>
              <AppText variant="label" color="textSecondary">
                {additiveLabel}
              </AppText>
            </View>
          )}
          {hitCount > 0 && <HitCountBadge hitCount={hitCount} />}
        </View>
        {hasSaveFailed && (
          <IconText
            icon={CircleAlert}
            iconSize="tiny"
            gap={spacing.xs}
            variant="labelBold"
            color="error"
          >
            {t('history.row.notSaved')}
          </IconText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: { ...getCardSurface(colors), ...historyRowLayout },
  selectedRow: getEmphasizedOutline(colors.primary),
  texts: { flex: 1, gap: spacing.xxs },
  line: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  lineText: { flexShrink: 1 },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  time: { flexShrink: 0, alignSelf: 'flex-start', paddingTop: 3 },
  match: { backgroundColor: colors.primaryContainer },
}));
