import { scoreLabelText } from '@/domain/recognition/labelTextScore';

const ITEM_SEPARATOR = '、';

function selectBestText(texts: string[]): string {
  return (
    [...texts].sort((first, second) => scoreLabelText(second) - scoreLabelText(first))[0] ?? ''
  );
}

/** Combines readings of one line, taking each item from the reading in which it is best known. */
export function mergeReadings(readings: string[]): string {
  const texts = readings.filter((text) => text !== '');
  const bestItems = selectBestText(texts).split(ITEM_SEPARATOR);
  const alignedItemLists = texts
    .map((text) => text.split(ITEM_SEPARATOR))
    .filter((items) => items.length === bestItems.length);
  return bestItems
    .map((_, index) => selectBestText(alignedItemLists.map((items) => items[index] ?? '')))
    .join(ITEM_SEPARATOR);
}
