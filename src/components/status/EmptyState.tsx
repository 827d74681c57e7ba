import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTitleVariant } from '@/hooks/useTitleVariant';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import type { IconComponent } from '../icons/iconComponent';
import { StateIllustration } from '../illustrations/StateIllustration';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** The illustration's badge; without one it shows the magnifier. */
  icon?: IconComponent;
  hasIllustration?: boolean;
}

/** Centers itself in a scrolling body. The children are its actions. */
export function EmptyState({
  title,
  message,
  icon,
  hasIllustration = true,
  children,
}: EmptyStateProps): ReactElement {
  const titleVariant = useTitleVariant();
  return (
    <View style={styles.container}>
      {hasIllustration && <StateIllustration icon={icon} />}
      <View style={styles.group}>
        <AppText variant={titleVariant} role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.lg,
  },
  group: { gap: spacing.sm },
});
