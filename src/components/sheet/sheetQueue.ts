import { create } from 'zustand';

/**
 * The ids of the sheets that are open or still closing. Only the first is presented, because iOS
 * ignores a request to present a modal while another is on screen or being dismissed.
 */
const useSheetQueue = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function enqueueSheet(sheetId: string): void {
  useSheetQueue.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
}

export function dequeueSheet(sheetId: string): void {
  useSheetQueue.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}

export function usePresentedSheetId(): string | undefined {
  return useSheetQueue(({ sheetIds }) => sheetIds[0]);
}
