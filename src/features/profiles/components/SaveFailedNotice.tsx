import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/status/InlineNotice';

export function SaveFailedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineNotice
      tone="error"
      title={t('profiles.editor.saveFailed')}
      detail={t('profiles.editor.saveFailedDetail')}
    />
  );
}
