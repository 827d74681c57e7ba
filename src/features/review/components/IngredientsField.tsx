import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import { getSelectedPart } from '@/domain/scanDraft/scanDraft';
import type { TextRange } from '@/domain/text/textRange';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';

export interface IngredientsFieldHandle {
  /** Replaces the selection. */
  insertText: (insertedText: string) => void;
}

export function IngredientsField({ ref }: { ref: Ref<IngredientsFieldHandle> }): ReactElement {
  const { t } = useTranslation();
  const { editText, commitText } = useScanDraftActions();
  const { id: partId, text } = useScanDraft(getSelectedPart);
  const inputRef = useRef<TextInput>(null);
  // Null while the caret is at the end of the text.
  const selectionRef = useRef<TextRange | null>(null);
  // Set only after an insertion: a selection that is always controlled breaks IME composition.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();

  useImperativeHandle(ref, () => ({
    insertText(insertedText) {
      const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
      const caretIndex = start + insertedText.length;
      selectionRef.current = { start: caretIndex, end: caretIndex };
      setForcedSelection(selectionRef.current);
      editText(partId, text.slice(0, start) + insertedText + text.slice(end));
      inputRef.current?.focus();
    },
  }));

  return (
    <TextField
      ref={inputRef}
      multiline
      scrollEnabled={false}
      autoCapitalize="none"
      label={t('review.typed.ingredients')}
      placeholder={t('review.typed.placeholder')}
      value={text}
      selection={forcedSelection}
      onChangeText={(newText) => {
        setForcedSelection(undefined);
        if (newText.startsWith(text)) {
          selectionRef.current = null;
        }
        editText(partId, newText);
      }}
      onSelectionChange={({ nativeEvent }) => {
        setForcedSelection(undefined);
        selectionRef.current = nativeEvent.selection;
      }}
      onBlur={commitText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200 } });
