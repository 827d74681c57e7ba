import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { playHaptic } from '@/device/haptics';
import { type CropUpload, useCropUpload } from '@/hooks/useCropUpload';
import { useScanDraftActions } from '@/hooks/useScanDraft';
import { useServices } from '@/services/servicesContext';

export interface ReportUpload extends CropUpload {
  sendReport: (text: string) => Promise<void>;
}

export function useReport(): ReportUpload {
  const { t } = useTranslation();
  const { labelApi } = useServices();
  const { setReportText } = useScanDraftActions();
  const showSnackbar = useShowSnackbar();
  const upload = useCropUpload({ eventName: 'reportFinished', closesOnFailure: false });

  return {
    ...upload,
    sendReport: (text) =>
      upload.sendCrop(async ({ partId, image }, signal) => {
        await labelApi.sendReport({ imageUri: image.uri, text }, signal);
        setReportText(partId, null);
        playHaptic('success');
        showSnackbar({ message: t('report.sent') });
      }),
  };
}
