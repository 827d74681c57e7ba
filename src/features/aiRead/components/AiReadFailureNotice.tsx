import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadFailureNotice } from '@/components/upload/UploadFailureNotice';
import type { UploadFailure } from '@/hooks/useCropUpload';

export function AiReadFailureNotice({ failure }: { failure: UploadFailure }): ReactElement {
  const { t } = useTranslation();
  return (
    <UploadFailureNotice
      failure={failure}
      failedTitle={t('aiRead.failedTitle')}
      detail={t(`aiRead.failureDetails.${failure}`)}
    />
  );
}
