import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardChangesSheet } from './sheet/DiscardChangesSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Called at each attempt to leave with changes. `block` refuses without a prompt. */
  decideRemoval: () => 'ask' | 'allow' | 'block';
}

/** Asks before a header button, Android's back or iOS's swipe removes a screen with unsaved changes. */
export function DiscardGuard({ hasChanges, decideRemoval }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    const decision = decideRemoval();
    if (decision === 'allow') {
      navigation.dispatch(action);
    } else if (decision === 'ask') {
      setBlockedAction(action);
      setIsOpen(true);
    }
  });

  return (
    <DiscardChangesSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
