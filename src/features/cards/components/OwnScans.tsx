import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { ScanThumbnail } from '@/components/ScanThumbnail';
import { InlineNotice } from '@/components/status/InlineNotice';
import { findScansContaining } from '@/domain/history/findScansContaining';
import type { Scan } from '@/domain/scan/scan';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProductName } from '@/hooks/useProductName';
import { useScans } from '@/hooks/useScans';
import { useFormatDate } from '@/i18n/useFormatDate';

import { getCardSubject } from '../cardSubject';
import { ExpandableList } from './ExpandableList';

function ScanRow({ scan, onPress }: { scan: Scan; onPress: () => void }): ReactElement {
  const formatDate = useFormatDate();
  const isLargeText = useIsLargeText();
  const name = useProductName(scan);
  return (
    <ListRow
      leading={!isLargeText && <ScanThumbnail imageFileName={scan.imageFileNames[0]} size={40} />}
      title={name}
      detail={formatDate(scan.createdAt, 'fullDate')}
      onPress={onPress}
    />
  );
}

interface OwnScansProps {
  itemId: string;
  /** The scan that is already on the screen. */
  excludedScanId: string | undefined;
  onOpenScan: (scanId: string) => void;
}

export function OwnScans({
  itemId,
  excludedScanId,
  onOpenScan,
}: OwnScansProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, isReading, scans, retryLoad } = useScans();
  const matchingScans = useMemo(
    // `scans` changes with every batch that is read, so the search waits for the last one.
    () =>
      isReading
        ? []
        : findScansContaining(getCardSubject(itemId), scans).filter(
            ({ id }) => id !== excludedScanId,
          ),
    [isReading, itemId, scans, excludedScanId],
  );
  if (matchingScans.length === 0 && status !== 'failed') {
    return null;
  }

  return (
    <Section
      title={t(excludedScanId === undefined ? 'cards.ownScans.title' : 'cards.ownScans.otherTitle')}
      caption={
        status === 'loaded' ? t('common.itemCount', { count: matchingScans.length }) : undefined
      }
    >
      {status === 'failed' && (
        <InlineNotice
          tone="error"
          title={t('common.historyLoadFailed')}
          action={{ label: t('common.retry'), onPress: retryLoad }}
        />
      )}
      {matchingScans.length > 0 && (
        <ExpandableList
          items={matchingScans}
          renderItem={(scan) => (
            <ScanRow key={scan.id} scan={scan} onPress={() => onOpenScan(scan.id)} />
          )}
        />
      )}
    </Section>
  );
}
