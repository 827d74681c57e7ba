import { useTranslation } from 'react-i18next';

import type { Scan } from '@/domain/scan/scan';

export function useProductName({ productName }: Pick<Scan, 'productName'>): string {
  const { t } = useTranslation();
  return productName ?? t('common.unnamedLabel');
}
