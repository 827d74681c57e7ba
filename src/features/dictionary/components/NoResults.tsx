import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/status/EmptyState';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { contentColumn, spacing } from '@/theme/tokens';

/** Drops the illustration while the keyboard is open, so that the text stays above it. */
export function NoResults({ hint }: { hint: string }): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <ScrollView contentContainerStyle={styles.body}>
      <EmptyState
        title={t('dictionary.noResults')}
        message={hint}
        hasIllustration={!isKeyboardVisible}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { ...contentColumn, flexGrow: 1, paddingBottom: spacing.xl },
});
