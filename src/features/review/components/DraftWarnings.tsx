import { type ReactElement, useEffect, useMemo } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ReadWarnings } from '@/components/ReadWarnings';
import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { MAX_LABEL_TEXT_LENGTH } from '@/domain/label/labelTextLimit';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';

/** Updates when a read ends or typing stops, since half-typed text always looks cut off. */
export function DraftWarnings({ onAddPhoto }: { onAddPhoto?: () => void }): ReactElement {
  const { settleText } = useScanDraftActions();
  const settledText = useScanDraft((draft) => draft.settledText);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const warnings = useMemo(() => {
    const isAnalyzable = settledText !== '' && settledText.length <= MAX_LABEL_TEXT_LENGTH;
    return isAnalyzable ? analyzeLabel(settledText).warnings : [];
  }, [settledText]);

  // Android's back button hides the keyboard without blurring the field.
  useEffect(() => {
    if (!isKeyboardVisible) {
      settleText();
    }
  }, [isKeyboardVisible, settleText]);

  return <ReadWarnings warnings={warnings} onAddPhoto={onAddPhoto} />;
}
