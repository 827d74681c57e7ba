import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type DimensionValue, StyleSheet } from 'react-native';

import { InputBox } from '@/components/fields/InputBox';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Skeleton } from '@/components/status/Skeleton';
import { getPart, getPhotoPartIds, isBlankAfterRead } from '@/domain/scanDraft/scanDraft';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';
import { useTheme } from '@/theme/theme';

const SKELETON_LINE_WIDTHS: DimensionValue[] = ['100%', '92%', '97%', '84%', '54%'];

/** One part's heading and editable text. `UnreadablePanel` replaces it after a failed read. */
export function PartTextSection({ partId }: { partId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isOnlyPart, photoNumber, isReading, isHidden } = useScanDraft((draft) => {
    const part = getPart(draft, partId);
    return {
      isOnlyPart: draft.parts.length === 1,
      photoNumber: getPhotoPartIds(draft).indexOf(partId) + 1,
      isReading: part.readStatus === 'reading',
      isHidden: isBlankAfterRead(part) && draft.selectedPartId === partId,
    };
  });
  if (isHidden) {
    return null;
  }

  const partTitle =
    photoNumber === 0
      ? t('review.photos.typedText')
      : t('review.photos.text', { number: photoNumber });
  const title = isOnlyPart ? t('common.readText') : partTitle;
  return (
    <Section
      title={title}
      caption={t(isReading ? 'review.reading' : 'review.tapToEdit')}
      captionIcon={
        isReading ? (
          <ActivityIndicator color={colors.textSecondary} style={styles.spinner} />
        ) : (
          <Pencil color={colors.textSecondary} size={14} />
        )
      }
    >
      {isReading ? (
        <Card style={styles.skeleton}>
          {SKELETON_LINE_WIDTHS.map((width, index) => (
            <Skeleton key={index} width={width} />
          ))}
        </Card>
      ) : (
        <PartTextInput partId={partId} label={title} minHeight={isOnlyPart ? 144 : 72} />
      )}
    </Section>
  );
}

interface PartTextInputProps {
  partId: string;
  label: string;
  minHeight: number;
}

function PartTextInput({ partId, label, minHeight }: PartTextInputProps): ReactElement {
  const { t } = useTranslation();
  const { editText, selectPart, commitText } = useScanDraftActions();
  const text = useScanDraft((draft) => getPart(draft, partId).text);
  const isSelected = useScanDraft((draft) => draft.selectedPartId === partId);

  return (
    <InputBox
      multiline
      scrollEnabled={false}
      autoCapitalize="none"
      // The selected part's field mounts empty only after the user has chosen to type.
      autoFocus={isSelected && text === ''}
      aria-label={label}
      placeholder={t('review.typed.placeholder')}
      value={text}
      onChangeText={(newText) => editText(partId, newText)}
      onFocus={() => selectPart(partId)}
      onBlur={commitText}
      style={{ minHeight }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { transform: [{ scale: 0.75 }] },
  skeleton: { gap: 10, paddingVertical: 17 },
});
