import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LabelApiError } from '@/api/labelApi';
import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { checkIsOffline } from '@/device/connectivity';
import { playHaptic } from '@/device/haptics';
import type { ImageFile } from '@/domain/image/imageFile';
import { useServices } from '@/services/servicesContext';
import { useStores } from '@/stores/storesContext';

import { useRunExclusively } from './useRunExclusively';
import { useScanDraftActions } from './useScanDraft';

/** Only `offline` guarantees that nothing was sent. */
export type UploadFailure = 'offline' | 'unreachable' | 'failed';

type UploadOutcome = 'succeeded' | 'canceled' | UploadFailure;

interface PartCrop {
  partId: string;
  image: ImageFile;
}

type SendRequest = (crop: PartCrop, signal: AbortSignal) => Promise<void>;

export interface CropUpload {
  /** The one file that the sheet previews and `sendCrop` sends. */
  crop: PartCrop | null;
  isSending: boolean;
  /** For the `BottomSheet`. Closing it cancels the request and deletes the file. */
  sheetProps: { isOpen: boolean; onClose: () => void; onClosed: () => void };
  failure: UploadFailure | null;
  recordOutcome: (outcome: UploadOutcome) => void;
  clearFailure: () => void;
  openSheet: (partId: string) => Promise<void>;
  /** Does nothing while a request is in progress. */
  sendCrop: (sendRequest: SendRequest) => Promise<void>;
}

function classifyError(error: unknown): UploadFailure {
  return error instanceof LabelApiError && error.reason === 'unreachable'
    ? 'unreachable'
    : 'failed';
}

async function runRequest(
  sendRequest: SendRequest,
  crop: PartCrop,
  signal: AbortSignal,
): Promise<UploadOutcome> {
  try {
    const isOffline = await checkIsOffline();
    if (signal.aborted) {
      return 'canceled';
    }
    if (isOffline) {
      return 'offline';
    }
    await sendRequest(crop, signal);
    return signal.aborted ? 'canceled' : 'succeeded';
  } catch (error) {
    return signal.aborted ? 'canceled' : classifyError(error);
  }
}

interface CropUploadOptions {
  eventName: 'aiReadFinished' | 'reportFinished';
  closesOnFailure: boolean;
}

/** A sheet that shows a crop of the draft and sends it only once the user confirms. */
export function useCropUpload({ eventName, closesOnFailure }: CropUploadOptions): CropUpload {
  const { t } = useTranslation();
  const { imageStore } = useServices();
  const { trackEvent } = useStores();
  const { exportCrop } = useScanDraftActions();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [crop, setCrop] = useState<PartCrop | null>(null);
  const [phase, setPhase] = useState<'closed' | 'open' | 'sending'>('closed');
  const [failure, setFailure] = useState<UploadFailure | null>(null);
  const runExclusively = useRunExclusively();
  const requestRef = useRef<AbortController | null>(null);

  useEffect(() => {
    if (crop === null) {
      return undefined;
    }
    return () => {
      requestRef.current?.abort();
      imageStore.deleteTemporaryImage(crop.image.uri);
    };
  }, [crop, imageStore]);

  async function openSheet(partId: string): Promise<void> {
    if (crop !== null) {
      return;
    }
    Keyboard.dismiss();
    const image = await exportCrop(partId).catch(() => null);
    if (image === null) {
      showSnackbar({ message: t('scan.photoUnreadable') });
    } else if (navigation.isFocused()) {
      setCrop({ partId, image });
      setPhase('open');
    } else {
      imageStore.deleteTemporaryImage(image.uri);
    }
  }

  function closeSheet(): void {
    requestRef.current?.abort();
    requestRef.current = null;
    setPhase('closed');
  }

  function recordOutcome(outcome: UploadOutcome): void {
    trackEvent({ name: eventName, outcome: outcome === 'unreachable' ? 'offline' : outcome });
    if (outcome !== 'succeeded' && outcome !== 'canceled') {
      playHaptic('error');
      setFailure(outcome);
    }
  }

  async function sendCrop(sendRequest: SendRequest): Promise<void> {
    if (crop === null || phase !== 'open' || requestRef.current !== null) {
      return;
    }
    const request = new AbortController();
    requestRef.current = request;
    Keyboard.dismiss();
    setFailure(null);
    setPhase('sending');

    const outcome = await runRequest(sendRequest, crop, request.signal);
    recordOutcome(outcome);
    if (outcome !== 'canceled') {
      requestRef.current = null;
      setPhase(outcome === 'succeeded' || closesOnFailure ? 'closed' : 'open');
    }
  }

  return {
    crop,
    isSending: phase === 'sending',
    sheetProps: { isOpen: phase !== 'closed', onClose: closeSheet, onClosed: () => setCrop(null) },
    failure,
    recordOutcome,
    clearFailure: () => setFailure(null),
    openSheet: (partId) => runExclusively(() => openSheet(partId)),
    sendCrop,
  };
}
