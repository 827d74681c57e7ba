import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/tokens';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

interface StepTitleProps {
  title: string;
  message?: string;
}

export function StepTitle({ title, message }: StepTitleProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant={useIsCompactLayout() ? 'title' : 'display'} role="heading">
        {title}
      </AppText>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
