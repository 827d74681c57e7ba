import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardGuard } from '@/components/DiscardGuard';

interface UnsavedChangesGuardProps {
  isEnabled: boolean;
  /** Blocks leaving without a prompt, because the save either closes the screen or reports a failure. */
  isSaving: boolean;
}

/** Subscribes to `isDirty` here, so that the first keystroke does not re-render the whole editor. */
export function UnsavedChangesGuard({
  isEnabled,
  isSaving,
}: UnsavedChangesGuardProps): ReactElement {
  const { isDirty } = useFormState();
  return (
    <DiscardGuard
      hasChanges={isEnabled && isDirty}
      decideRemoval={() => (isSaving ? 'block' : 'ask')}
    />
  );
}
