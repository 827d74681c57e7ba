import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/tokens';

interface NoSearchResultsProps {
  query: string;
  onClearSearch: () => void;
}

/** Compact and at the top, unlike `EmptyState`, because the keyboard covers the lower half. */
export function NoSearchResults({ query, onClearSearch }: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const title = t('history.search.noResults', { query });
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <IconTile icon={Search} size={56} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center">
          {t('history.search.noResultsHint')}
        </AppText>
      </View>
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
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
