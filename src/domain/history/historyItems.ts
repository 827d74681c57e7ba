import type { Scan } from '@/domain/scan/scan';

/** A `day` item is the heading of the day on which its scan was made. */
export interface HistoryItem {
  type: 'day' | 'scan';
  scan: Scan;
}

/** Puts a heading before the first scan of each calendar day in the device's time zone. */
export function groupScansByDay(scans: Scan[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDayStart: number | undefined;
  for (const scan of scans) {
    const dayStart = new Date(scan.createdAt).setHours(0, 0, 0, 0);
    if (dayStart !== previousDayStart) {
      items.push({ type: 'day', scan });
    }
    items.push({ type: 'scan', scan });
    previousDayStart = dayStart;
  }
  return items;
}
