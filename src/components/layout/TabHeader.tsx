import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { headerRow } from '@/theme/tokens';

import { AppText } from '../AppText';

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
  header: { ...headerRow, minHeight: 60 },
  title: { flex: 1 },
});
