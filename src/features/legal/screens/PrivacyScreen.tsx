import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/servicesContext';

import { DocumentScreen } from '../components/DocumentScreen';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { aiProviderName } = useServices();
  const sections = t('legal.privacy.sections', { returnObjects: true, aiProviderName });
  return <DocumentScreen title={t('legal.privacy.title')} sections={Object.values(sections)} />;
}
