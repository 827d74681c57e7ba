import { useNavigation } from '@react-navigation/native';
import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { playHaptic } from '@/device/haptics';
import { getFullCrop } from '@/domain/image/crop';
import { getFrameGuideCrop } from '@/domain/image/frameGuide';
import type { Size } from '@/domain/image/geometry';
import type { ImageFile } from '@/domain/image/imageFile';
import type { ScanSource } from '@/domain/scan/scan';
import type { DraftPhoto } from '@/domain/scanDraft/scanDraft';
import { useRunExclusively } from '@/hooks/useRunExclusively';
import { useServices } from '@/services/servicesContext';

/** Leaves about 1,300 pixels across the frame guide: over 30 for each character of a 40-character line. */
const MAX_PHOTO_EDGE_LENGTH = 2400;

/** Raises the snackbar above the shutter, which a retry needs. */
const SNACKBAR_OFFSET = 114;

export type OnPhoto = (source: ScanSource, photo: DraftPhoto) => void;

interface PhotoCapture {
  isBusy: boolean;
  capturePhoto: (camera: CameraView, previewSize: Size) => void;
  choosePhoto: () => void;
}

/** Obtains one upright, downsized photo at a time, from the camera or the photo library. */
export function usePhotoCapture(onPhoto: OnPhoto, isCameraRunning: boolean): PhotoCapture {
  const { t } = useTranslation();
  const { imageEditor, imageStore, pickPhoto } = useServices();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [isBusy, setIsBusy] = useState(false);
  const runExclusively = useRunExclusively();
  const rejectCaptureRef = useRef<(error: Error) => void>(null);

  // On Android, a capture never settles once its camera has unmounted.
  useEffect(() => {
    if (!isCameraRunning) {
      rejectCaptureRef.current?.(new Error('The camera stopped during the capture'));
    }
  }, [isCameraRunning]);

  async function runWithFeedback(task: () => Promise<void>, failureMessage: string): Promise<void> {
    if (!navigation.isFocused()) {
      return;
    }
    setIsBusy(true);
    try {
      await task();
    } catch {
      playHaptic('error');
      showSnackbar({ message: failureMessage, extraOffset: SNACKBAR_OFFSET });
    }
    setIsBusy(false);
  }

  /** The original can carry a location, so only the re-encoded copy is kept. */
  function importImage(originalUri: string): Promise<ImageFile> {
    return imageEditor
      .transformImage(originalUri, { maxEdgeLength: MAX_PHOTO_EDGE_LENGTH })
      .finally(() => imageStore.deleteTemporaryImage(originalUri));
  }

  function deliverPhoto(source: ScanSource, photo: DraftPhoto): void {
    if (navigation.isFocused()) {
      onPhoto(source, photo);
    } else {
      imageStore.deleteTemporaryImage(photo.image.uri);
    }
  }

  async function takePicture(camera: CameraView, previewSize: Size): Promise<void> {
    playHaptic('shutter');
    const { uri } = await new Promise<CameraCapturedPicture>((resolve, reject) => {
      rejectCaptureRef.current = reject;
      camera.takePictureAsync().then(resolve, reject);
    });
    // Not before the capture: on Android, pausing unbinds the camera and would cancel it.
    camera.pausePreview().catch(() => undefined);
    try {
      const image = await importImage(uri);
      deliverPhoto('camera', { image, crop: getFrameGuideCrop(previewSize, image) });
    } catch (error) {
      await camera.resumePreview();
      throw error;
    }
  }

  async function pickFromLibrary(): Promise<void> {
    const uri = await pickPhoto();
    if (uri !== null) {
      const image = await importImage(uri);
      deliverPhoto('photo', { image, crop: getFullCrop(image) });
    }
  }

  return {
    isBusy,
    capturePhoto: (camera, previewSize) =>
      void runExclusively(() =>
        runWithFeedback(() => takePicture(camera, previewSize), t('scan.captureFailed')),
      ),
    choosePhoto: () =>
      void runExclusively(() => runWithFeedback(pickFromLibrary, t('scan.photoUnreadable'))),
  };
}
