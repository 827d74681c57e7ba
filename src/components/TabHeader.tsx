import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="display" role="heading" style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
