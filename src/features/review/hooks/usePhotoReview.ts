import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { getSelectedPart, hasManualEdits, isBlankAfterRead } from '@/domain/scanDraft/scanDraft';
import { type AiRead, useAiRead } from '@/features/aiRead';
import { type ReportUpload, useReport } from '@/features/report';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';
import type { RootNavigation } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

type ReadMethod = 'device' | 'ai';

/** The state of the selected photo, and the actions on it. */
interface PhotoReviewState {
  hasPhoto: boolean;
  isReading: boolean;
  isBlank: boolean;
  aiRead: AiRead;
  report: ReportUpload;
  replaceSheetProps: { isOpen: boolean; onClose: () => void; onConfirm: () => void };
  /** Asks first when the read would replace the user's corrections. */
  requestRead: (method: ReadMethod) => void;
  rotatePhoto: () => void;
  typeText: () => void;
  openReport: () => void;
  addPhoto: () => void;
}

export function usePhotoReview(): PhotoReviewState {
  const { t } = useTranslation();
  const { scanDraft } = useStores();
  const { readPart, rotatePhoto, editText } = useScanDraftActions();
  const navigation = useNavigation<RootNavigation>();
  const showSnackbar = useShowSnackbar();
  const aiRead = useAiRead();
  const report = useReport();
  const [requestedMethod, setRequestedMethod] = useState<ReadMethod>('device');
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  const { partId, ...partState } = useScanDraft((draft) => {
    const part = getSelectedPart(draft);
    return {
      partId: part.id,
      hasPhoto: part.photo !== null,
      isReading: part.readStatus === 'reading',
      isBlank: isBlankAfterRead(part),
    };
  });

  function startRead(method: ReadMethod): void {
    aiRead.clearFailure();
    void (method === 'ai' ? aiRead.requestAiRead(partId) : readPart(partId));
  }

  function requestRead(method: ReadMethod): void {
    const { draft } = scanDraft.getState();
    if (draft && hasManualEdits(getSelectedPart(draft))) {
      setRequestedMethod(method);
      setIsConfirmingReplace(true);
    } else {
      startRead(method);
    }
  }

  return {
    ...partState,
    aiRead,
    report,
    replaceSheetProps: {
      isOpen: isConfirmingReplace,
      onClose: () => setIsConfirmingReplace(false),
      onConfirm: () => startRead(requestedMethod),
    },
    requestRead,
    rotatePhoto() {
      rotatePhoto(partId).catch(() => showSnackbar({ message: t('review.rotateFailed') }));
    },
    typeText: () => editText(partId, ''),
    openReport: () => void report.openSheet(partId),
    addPhoto() {
      Keyboard.dismiss();
      navigation.navigate('AddPhoto');
    },
  };
}
