import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/status/InlineNotice';
import {
  type DictionaryFilter,
  type DictionaryScope,
  matchesFilter,
} from '@/domain/dictionary/dictionaryFilter';
import { listDictionaryItems } from '@/domain/dictionary/listDictionaryItems';
import { useLanguage } from '@/i18n/useLanguage';

import { DictionaryList, type DictionaryListProps } from './DictionaryList';
import { NoResults } from './NoResults';

export interface DictionaryResultsProps extends Pick<DictionaryListProps, 'renderRow'> {
  scope: DictionaryScope;
  query: string;
  filter: DictionaryFilter;
  noResultsHint: string;
}

/** When `filter` would hide every match, shows them all below a notice. */
export function DictionaryResults({
  scope,
  query,
  filter,
  noResultsHint,
  renderRow,
}: DictionaryResultsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const matches = useMemo(
    () => listDictionaryItems(query, scope, language),
    [query, scope, language],
  );
  const filteredMatches = useMemo(
    () => matches.filter((item) => matchesFilter(item, filter)),
    [matches, filter],
  );

  if (matches.length === 0) {
    return <NoResults hint={noResultsHint} />;
  }
  if (filteredMatches.length > 0) {
    return <DictionaryList items={filteredMatches} renderRow={renderRow} />;
  }
  return (
    <DictionaryList
      items={matches}
      renderRow={renderRow}
      header={
        <InlineNotice
          title={t('dictionary.noResultsInFilter')}
          detail={t('dictionary.otherResults', { count: matches.length })}
        />
      }
    />
  );
}
