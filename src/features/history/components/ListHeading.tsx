import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { contentColumn, spacing } from '@/theme/tokens';

/** A day, or the number of search results. The children are aligned to the other end of the row. */
export function ListHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="labelBold" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  title: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.md,
  },
});
