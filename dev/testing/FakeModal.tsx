import { type ReactNode, useEffect, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** React Native's own mock never calls `onDismiss`. This one calls it on iOS only, as a phone does. */
export function FakeModal({ visible, onDismiss, children }: ModalProps): ReactNode {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  }, [visible, onDismiss]);

  return visible && <View testID="modal">{children}</View>;
}
