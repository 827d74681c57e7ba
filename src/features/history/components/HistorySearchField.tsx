import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { contentColumn, spacing } from '@/theme/tokens';

interface HistorySearchFieldProps {
  onQueryChange: (query: string) => void;
}

export function HistorySearchField({ onQueryChange }: HistorySearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SearchField placeholder={t('history.search.placeholder')} onQueryChange={onQueryChange} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { ...contentColumn, paddingVertical: spacing.xs } });
