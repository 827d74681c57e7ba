import { useEffect, useId, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useTimeout } from '@/hooks/useTimeout';
import { durationsMs } from '@/theme/tokens';

import { dequeueSheet, enqueueSheet, usePresentedSheetId } from './sheetQueue';

/** iOS may never report the dismissal of a modal that it failed to present, as under the photo picker. */
const DISMISSAL_TIMEOUT_MS = 1000;

/** `active` lasts from opening to the end of the exit animation; `dismissing` until iOS removes the modal. */
type SheetPhase = 'closed' | 'active' | 'dismissing';

interface SheetPresentation {
  isModalVisible: boolean;
  onModalDismiss: (() => void) | undefined;
}

export function useSheetPresentation(isOpen: boolean, onClosed?: () => void): SheetPresentation {
  const sheetId = useId();
  const isPresented = usePresentedSheetId() === sheetId;
  const [phase, setPhase] = useState<SheetPhase>('closed');
  const isModalVisible = isPresented && phase === 'active';

  if (isOpen && phase === 'closed') {
    setPhase('active');
  }

  const isQueued = phase !== 'closed';
  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    Keyboard.dismiss();
    enqueueSheet(sheetId);
    return () => dequeueSheet(sheetId);
  }, [isQueued, sheetId]);

  function completeDismissal(): void {
    setPhase('closed');
    onClosed?.();
  }

  function dismissModal(): void {
    // Only iOS dismisses a modal asynchronously, and only iOS calls `onDismiss`.
    if (Platform.OS === 'ios' && isModalVisible) {
      setPhase('dismissing');
    } else {
      completeDismissal();
    }
  }

  const isExiting = !isOpen && phase === 'active';
  const isDismissing = phase === 'dismissing';
  useTimeout(dismissModal, isExiting ? durationsMs.sheetOut : null);
  useTimeout(completeDismissal, isDismissing ? DISMISSAL_TIMEOUT_MS : null);

  return { isModalVisible, onModalDismiss: isDismissing ? completeDismissal : undefined };
}
