import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';

/** One paragraph of the sentences that apply. */
export function Footnote({ sentences }: { sentences: (string | false)[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="footnote" color="textSecondary">
      {sentences.filter(Boolean).join(t('cards.sentenceSeparator'))}
    </AppText>
  );
}
