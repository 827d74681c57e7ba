import { useRef } from 'react';

interface ActionAfterClose {
  /** Closes the sheet and schedules the action. */
  requestAction: () => void;
  /** For the `BottomSheet`. */
  onClosed: () => void;
}

/** Defers `action` until the sheet is off the screen, when it may navigate or unmount the sheet. */
export function useActionAfterClose(action: () => void, closeSheet: () => void): ActionAfterClose {
  const isRequestedRef = useRef(false);
  return {
    requestAction() {
      isRequestedRef.current = true;
      closeSheet();
    },
    onClosed() {
      if (isRequestedRef.current) {
        isRequestedRef.current = false;
        action();
      }
    },
  };
}
