import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '@/theme/createUseStyles';
import { contentColumn, corners, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { VisibleSnackbarContext } from './snackbarContext';
import { TextLink } from '../buttons/TextLink';

/** Above the tab bar, or a screen's pinned button. */
const BOTTOM_OFFSET = 78;

/** Draws the current snackbar over its parent: the app, or the presented sheet. */
export function Snackbar(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snackbar = useContext(VisibleSnackbarContext);
  if (snackbar === null) {
    return null;
  }

  const { message, action, extraOffset = 0 } = snackbar.request;
  return (
    <KeyboardStickyView
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET + extraOffset }]}
    >
      <View style={styles.snackbar}>
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextLink
            label={action.label}
            variant="bodyBold"
            color="background"
            onPress={snackbar.pressAction}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { ...contentColumn, position: 'absolute', pointerEvents: 'box-none' },
  snackbar: {
    ...corners.field,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.textPrimary,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
