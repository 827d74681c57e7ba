import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/icons/IconTile';
import { StatusMessage } from '@/components/status/StatusMessage';
import { spacing } from '@/theme/tokens';

interface NoSearchResultsProps {
  query: string;
  onClearSearch: () => void;
}

/** Compact and at the top, unlike `EmptyState`, because the keyboard covers the lower half. */
export function NoSearchResults({ query, onClearSearch }: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <IconTile icon={Search} size={56} />
      <StatusMessage
        title={t('history.search.noResults', { query })}
        detail={t('history.search.noResultsHint')}
      />
      <Button
        size="small"
        variant="secondary"
        label={t('common.clearSearch')}
        onPress={onClearSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
});
