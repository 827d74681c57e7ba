import { type ReactElement, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { DiscardChangesSheet } from '@/components/sheet/DiscardChangesSheet';

/** Asks first when the form has unsaved input, so that a chosen allergen is not dropped unnoticed. */
export function SkipChildButton({ onSkip }: { onSkip: () => void }): ReactElement {
  const { t } = useTranslation();
  const { reset } = useFormContext();
  const { isDirty } = useFormState();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardAndSkip(): void {
    reset();
    onSkip();
  }

  function requestSkip(): void {
    Keyboard.dismiss();
    if (isDirty) {
      setIsConfirming(true);
    } else {
      discardAndSkip();
    }
  }

  return (
    <>
      <Button
        label={t('onboarding.child.skip')}
        variant="text"
        size="small"
        onPress={requestSkip}
      />
      <DiscardChangesSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={discardAndSkip}
      />
    </>
  );
}
