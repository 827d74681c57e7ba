import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayRecency } from '@/domain/history/historyDay';
import { groupScansByDay, type HistoryItem } from '@/domain/history/historyItems';
import type { Scan } from '@/domain/scan/scan';
import { useLocalDate } from '@/hooks/useClock';
import { useFormatDate } from '@/i18n/useFormatDate';

/** Bounds the grouping and the layout that each change of a long history repeats. */
const PAGE_SIZE = 50;

const DATE_PATTERNS = { thisYear: 'monthDay', otherYear: 'fullDate' } as const;

interface HistoryItems {
  items: HistoryItem[];
  formatDay: (createdAt: string) => string;
  /** The time of day, or the day where no heading shows it. */
  formatTime: (createdAt: string) => string;
  showNextPage: () => void;
}

export function useHistoryItems(scans: Scan[], isGroupedByDay: boolean): HistoryItems {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = parseISO(useLocalDate());
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  const items = useMemo(() => {
    const page = scans.slice(0, rowCount);
    return isGroupedByDay
      ? groupScansByDay(page)
      : page.map((scan): HistoryItem => ({ type: 'scan', scan }));
  }, [scans, rowCount, isGroupedByDay]);

  function formatDay(createdAt: string): string {
    const recency = getDayRecency(new Date(createdAt), today);
    return recency === 'today' || recency === 'yesterday'
      ? t(`common.${recency}`)
      : formatDate(createdAt, DATE_PATTERNS[recency]);
  }

  return {
    items,
    formatDay,
    formatTime: (createdAt) =>
      isGroupedByDay || getDayRecency(new Date(createdAt), today) === 'today'
        ? formatDate(createdAt, 'time')
        : formatDay(createdAt),
    showNextPage() {
      if (rowCount < scans.length) {
        setRowCount(rowCount + PAGE_SIZE);
      }
    },
  };
}
