import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/lists/ListCard';
import { spacing } from '@/theme/tokens';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="labelBold" color="textSecondary" role="heading" style={styles.text}>
        {title}
      </AppText>
      <ListCard>{children}</ListCard>
      {footnote !== undefined && (
        <AppText variant="footnote" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xxs },
});
