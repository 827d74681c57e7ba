import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A count or hint opposite the title. */
  caption?: string;
  captionIcon?: ReactNode;
}

export function Section({ title, caption, captionIcon, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {caption !== undefined && (
          <View style={styles.caption}>
            {captionIcon}
            <AppText variant="label" color="textSecondary" style={styles.captionText}>
              {caption}
            </AppText>
          </View>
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
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  captionText: { flexShrink: 1 },
});
