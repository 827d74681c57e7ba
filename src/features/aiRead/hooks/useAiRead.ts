import { checkIsOffline } from '@/device/connectivity';
import { type CropUpload, useCropUpload } from '@/hooks/useCropUpload';
import { useScanDraftActions } from '@/hooks/useScanDraft';
import { useServices } from '@/services/servicesContext';

export interface AiRead extends CropUpload {
  /** Opens the confirmation, unless the phone is offline. */
  requestAiRead: (partId: string) => Promise<void>;
  confirmAiRead: () => Promise<void>;
}

export function useAiRead(): AiRead {
  const { labelApi } = useServices();
  const { applyAiText } = useScanDraftActions();
  const upload = useCropUpload({ eventName: 'aiReadFinished', closesOnFailure: true });

  return {
    ...upload,

    async requestAiRead(partId) {
      if (await checkIsOffline()) {
        upload.recordOutcome('offline');
      } else {
        await upload.openSheet(partId);
      }
    },

    confirmAiRead: () =>
      upload.sendCrop(async ({ partId, image }, signal) => {
        const text = await labelApi.transcribeImage(image.uri, signal);
        if (!signal.aborted) {
          applyAiText(partId, text);
        }
      }),
  };
}
