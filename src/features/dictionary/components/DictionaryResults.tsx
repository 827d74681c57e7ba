import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLanguage } from '@/i18n/useLanguage';
import { contentColumn, spacing } from '@/theme/tokens';

import { DictionaryList, type DictionaryListProps } from './DictionaryList';
import { type DictionaryFilter, type DictionaryScope, matchesFilter } from '../dictionaryFilter';
import { useFilterName } from '../hooks/useFilterName';
import { listItems } from '../listItems';

export interface DictionaryResultsProps extends Pick<DictionaryListProps, 'renderRow'> {
  scope: DictionaryScope;
  query: string;
  filter: DictionaryFilter;
  onSelectFilter: (filter: DictionaryFilter) => void;
  noResultsHint: string;
}

export const DictionaryResults = memo(function DictionaryResults({
  scope,
  query,
  filter,
  onSelectFilter,
  noResultsHint,
  renderRow,
}: DictionaryResultsProps): ReactElement {
  const { t } = useTranslation();
  const getFilterName = useFilterName();
  const language = useLanguage();
  const matches = useMemo(() => listItems(query, scope, language), [query, scope, language]);
  const items = useMemo(
    () => matches.filter((item) => matchesFilter(item, filter)),
    [matches, filter],
  );

  if (items.length > 0) {
    return <DictionaryList items={items} renderRow={renderRow} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyBody}>
      {matches.length === 0 ? (
        <EmptyState title={t('dictionary.noResults')} message={noResultsHint} />
      ) : (
        <EmptyState
          title={t('dictionary.noResultsInFilter', { filter: getFilterName(filter) })}
          message={t('dictionary.otherResults', { count: matches.length })}
        >
          <Button
            label={t('dictionary.searchAll')}
            variant="secondary"
            onPress={() => onSelectFilter('all')}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  emptyBody: { ...contentColumn, flexGrow: 1, paddingBottom: spacing.xl },
});
