import { useTranslation } from 'react-i18next';

import { MAX_LABEL_TEXT_LENGTH } from '@/domain/label/labelTextLimit';

/** A field shows this instead of setting `maxLength`, which would silently cut pasted text. */
export function useTextLengthError(text: string): string | undefined {
  const { t } = useTranslation();
  return text.length > MAX_LABEL_TEXT_LENGTH
    ? t('review.textTooLong', { limit: MAX_LABEL_TEXT_LENGTH, length: text.length })
    : undefined;
}
