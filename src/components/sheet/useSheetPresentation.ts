import { useEffect, useEffectEvent, useId, useState } from 'react';
import { Platform } from 'react-native';

import { durationsMs } from '@/theme/tokens';

import { dequeueSheet, enqueueSheet, usePresentedSheetId } from './sheetQueue';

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

  if (isOpen && phase === 'closed') {
    setPhase('active');
  }

  const isQueued = phase !== 'closed';
  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    enqueueSheet(sheetId);
    return () => dequeueSheet(sheetId);
  }, [isQueued, sheetId]);

  function completeDismissal(): void {
    setPhase('closed');
    onClosed?.();
  }

  const hideModal = useEffectEvent(() => {
    // Only iOS dismisses a modal asynchronously, and only iOS calls `onDismiss`.
    if (Platform.OS === 'ios' && isPresented) {
      setPhase('dismissing');
    } else {
      completeDismissal();
    }
  });

  const isExiting = !isOpen && phase === 'active';
  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timeout = setTimeout(hideModal, durationsMs.sheetOut);
    return () => clearTimeout(timeout);
  }, [isExiting]);

  return {
    isModalVisible: isPresented && phase === 'active',
    onModalDismiss: phase === 'dismissing' ? completeDismissal : undefined,
  };
}
