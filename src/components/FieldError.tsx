import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert color={colors.error} size={iconSizes.small} />
      </View>
      <AppText variant="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
