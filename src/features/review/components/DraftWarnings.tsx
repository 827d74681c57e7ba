import { type ReactElement, useEffect, useMemo } from 'react';

import { ReadWarnings } from '@/components/status/ReadWarnings';
import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { MAX_LABEL_TEXT_LENGTH } from '@/domain/label/labelTextLimit';
import { getDraftText } from '@/domain/scanDraft/scanDraft';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';

interface DraftWarningsProps {
  /** For warnings below the field, which can disappear without moving it. */
  hidesWhileTyping?: boolean;
  onAddPhoto?: () => void;
}

/** Updates when a read ends or typing stops, since half-typed text always looks cut off. */
export function DraftWarnings({
  hidesWhileTyping = false,
  onAddPhoto,
}: DraftWarningsProps): ReactElement {
  const { commitText } = useScanDraftActions();
  const committedText = useScanDraft((draft) =>
    hidesWhileTyping && draft.committedText !== getDraftText(draft) ? '' : draft.committedText,
  );
  const isKeyboardVisible = useIsKeyboardVisible();
  const warnings = useMemo(() => {
    const isAnalyzable = committedText !== '' && committedText.length <= MAX_LABEL_TEXT_LENGTH;
    return isAnalyzable ? analyzeLabel(committedText).warnings : [];
  }, [committedText]);

  // Android's back button hides the keyboard without blurring the field.
  useEffect(() => {
    if (!isKeyboardVisible) {
      commitText();
    }
  }, [isKeyboardVisible, commitText]);

  return <ReadWarnings warnings={warnings} onAddPhoto={onAddPhoto} />;
}
