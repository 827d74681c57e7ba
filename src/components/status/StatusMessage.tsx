import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';

interface StatusMessageProps {
  title: string;
  detail: string;
}

/** The centered, announced text of an empty or failed state that has no room for `EmptyState`. */
export function StatusMessage({ title, detail }: StatusMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.texts}>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { alignSelf: 'stretch', gap: spacing.xs } });
