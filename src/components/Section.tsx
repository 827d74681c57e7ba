import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A count or hint opposite the title. */
  caption?: string;
}

export function Section({ title, caption, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: 2,
  },
});
