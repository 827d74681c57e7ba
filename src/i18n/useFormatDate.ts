import { format } from 'date-fns/format';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { common } from './ja/common';

export type FormatDate = (date: Date | string, pattern: keyof typeof common.datePatterns) => string;

/** Formats in the device's time zone and the interface language. */
export function useFormatDate(): FormatDate {
  const { t } = useTranslation();
  return useCallback((date, pattern) => format(date, t(`common.datePatterns.${pattern}`)), [t]);
}
