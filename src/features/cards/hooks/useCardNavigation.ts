import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { RootNavigation } from '@/navigation/routes';

type Destination = { profileId: string } | { scanId: string };

interface CardNavigation {
  isOpen: boolean;
  /** Outlives the closing of the sheet, so that its content stays during the exit animation. */
  currentItemId: string | undefined;
  /** The card from which a member's card was opened. */
  previousItemId: string | undefined;
  openMember: (entryId: string) => void;
  returnToPreviousCard: () => void;
  editWeight: (profileId: string) => void;
  openScan: (scanId: string) => void;
  onSheetClosed: () => void;
}

/** To open another screen, the sheet hides until its own screen has the focus again. */
export function useCardNavigation(itemId: string | null): CardNavigation {
  const navigation = useNavigation<RootNavigation>();
  const [renderedItemId, setRenderedItemId] = useState<string | null>(null);
  const [itemIdStack, setItemIdStack] = useState<string[]>([]);
  const [destination, setDestination] = useState<Destination | null>(null);

  if (itemId !== renderedItemId) {
    setRenderedItemId(itemId);
    if (itemId !== null) {
      setItemIdStack([itemId]);
    }
  }

  useFocusEffect(useCallback(() => setDestination(null), []));

  return {
    isOpen: itemId !== null && destination === null,
    currentItemId: itemIdStack.at(-1),
    previousItemId: itemIdStack.at(-2),
    openMember: (entryId) => setItemIdStack([...itemIdStack, entryId]),
    returnToPreviousCard: () => setItemIdStack(itemIdStack.slice(0, -1)),
    editWeight: (profileId) => setDestination({ profileId }),
    openScan: (scanId) => setDestination({ scanId }),
    onSheetClosed() {
      if (destination === null) {
        return;
      }
      if ('scanId' in destination) {
        navigation.push('Result', destination);
      } else {
        navigation.push('ProfileEditor', { ...destination, focusesWeight: true });
      }
    },
  };
}
