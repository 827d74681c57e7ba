import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { SourceLink } from '@/components/lists/SourceLink';
import type { Source } from '@/domain/dictionary/sources';
import { useLanguage } from '@/i18n/useLanguage';

import { ExpandableList } from './ExpandableList';

export function SourceList({ sources }: { sources: readonly Source[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('cards.sources')}>
      <ExpandableList
        items={sources}
        renderItem={({ title, body, url }) => (
          <SourceLink key={url} title={title[language]} detail={body[language]} url={url} />
        )}
      />
    </Section>
  );
}
