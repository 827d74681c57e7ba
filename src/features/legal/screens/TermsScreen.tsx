import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentScreen } from '../components/DocumentScreen';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = t('legal.terms.sections', { returnObjects: true });
  return <DocumentScreen title={t('legal.terms.title')} sections={Object.values(sections)} />;
}
