import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/NavigationHeader';
import { ScrollScreen } from '@/components/ScrollScreen';

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationHeader title={t('premium.title')} dismissal="close" />} />
  );
}
