import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useSheetPresentation } from './useSheetPresentation';
import { Snackbar } from '../snackbar/Snackbar';

export interface BottomSheetProps extends SheetPanelProps {
  /** Called once the sheet is off the screen, when it is safe to navigate. */
  onClosed?: () => void;
  /** Handles Android's back button instead of `onClose`. */
  onBack?: () => void;
}

/** Keep it mounted and toggle `isOpen`. A sheet opened while another is showing waits for that one to close. */
export function BottomSheet({ onClosed, onBack, ...panelProps }: BottomSheetProps): ReactElement {
  const { isOpen, onClose } = panelProps;
  const isFocused = useIsFocused();
  const { isModalVisible, onModalDismiss } = useSheetPresentation(isOpen && isFocused, onClosed);

  // Android removes the modal of a covered screen without an event, which would block the queue.
  useEffect(() => {
    if (isOpen && !isFocused) {
      onClose();
    }
  }, [isOpen, isFocused, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isModalVisible}
      onRequestClose={() => (onBack ?? onClose)()}
      onDismiss={onModalDismiss}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} />
        <Snackbar />
      </GestureHandlerRootView>
    </Modal>
  );
}
