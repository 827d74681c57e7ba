import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchField } from '@/components/fields/SearchField';
import { type DictionaryFilter, FILTERS_BY_SCOPE } from '@/domain/dictionary/dictionaryFilter';
import { contentColumn, spacing } from '@/theme/tokens';

import { DictionaryResults, type DictionaryResultsProps } from './DictionaryResults';
import { FilterChips } from './FilterChips';

type DictionaryBrowserProps = Pick<DictionaryResultsProps, 'scope' | 'noResultsHint' | 'renderRow'>;

/** The search field, filters and list of the dictionary screen and the additive picker. */
export function DictionaryBrowser(resultsProps: DictionaryBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<DictionaryFilter>('all');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.browser}>
      <View style={styles.search}>
        <SearchField placeholder={t('dictionary.searchPlaceholder')} onQueryChange={setQuery} />
      </View>
      <FilterChips
        filters={FILTERS_BY_SCOPE[resultsProps.scope]}
        selectedFilter={filter}
        onSelect={setFilter}
      />
      <DictionaryResults {...resultsProps} query={query} filter={filter} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  search: { ...contentColumn, paddingTop: spacing.sm },
});
