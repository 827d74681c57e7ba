import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadFailure } from '@/hooks/useCropUpload';

import { InlineNotice } from '../status/InlineNotice';

interface UploadFailureNoticeProps {
  failure: UploadFailure;
  /** For a failure that is not a missing connection. */
  failedTitle: string;
  detail: string;
}

export function UploadFailureNotice({
  failure,
  failedTitle,
  detail,
}: UploadFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  return failure === 'failed' ? (
    <InlineNotice tone="error" title={failedTitle} detail={detail} />
  ) : (
    <InlineNotice icon={WifiOff} title={t('common.needsConnection')} detail={detail} />
  );
}
