import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import type { Source } from '@/domain/dictionary/sources';

import { ExpandableList } from './ExpandableList';
import { SourceLink } from './SourceLink';

export function SourceList({ sources }: { sources: readonly Source[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('cards.sources')}>
      <ExpandableList
        items={sources}
        renderItem={(source) => <SourceLink key={source.url} source={source} />}
      />
    </Section>
  );
}
