import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DiscardChangesSheet } from './DiscardChangesSheet';

interface UnsavedChangesGuardProps {
  isEnabled: boolean;
  /** Holds the screen without a question, because the save either closes it or reports a failure. */
  isSaving: boolean;
}

/** Asks before the close button, Android's back or iOS's swipe removes an edited form. */
export function UnsavedChangesGuard({
  isEnabled,
  isSaving,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockedActionRef = useRef<NavigationAction>(null);

  usePreventRemove(isEnabled && isDirty, ({ data }) => {
    if (!isSaving) {
      blockedActionRef.current = data.action;
      Keyboard.dismiss();
      setIsConfirming(true);
    }
  });

  function dispatchBlockedAction(): void {
    if (blockedActionRef.current !== null) {
      navigation.dispatch(blockedActionRef.current);
    }
  }

  return (
    <DiscardChangesSheet
      isOpen={isConfirming}
      onClose={() => setIsConfirming(false)}
      onConfirm={dispatchBlockedAction}
    />
  );
}
