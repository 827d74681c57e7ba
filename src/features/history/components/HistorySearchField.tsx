import debounce from 'lodash.debounce';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { contentColumn, spacing } from '@/theme/tokens';

const DEBOUNCE_DELAY_MS = 200;

interface HistorySearchFieldProps {
  onQueryChange: (query: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function HistorySearchField({ onQueryChange }: HistorySearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const reportQuery = useMemo(() => debounce(onQueryChange, DEBOUNCE_DELAY_MS), [onQueryChange]);

  useEffect(() => reportQuery.cancel, [reportQuery]);

  function changeText(newText: string): void {
    setText(newText);
    reportQuery(newText);
    if (newText === '') {
      reportQuery.flush();
    }
  }

  return (
    <View style={styles.container}>
      <SearchField
        placeholder={t('history.search.placeholder')}
        value={text}
        onChangeText={changeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { ...contentColumn, paddingVertical: spacing.xs } });
