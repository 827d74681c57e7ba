import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { fixedColors } from '@/theme/colors';
import { corners, LARGE_FONT_SCALE, spacing } from '@/theme/tokens';

export function CameraHint({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.pill}>
      <AppText
        variant="labelBold"
        align="center"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...corners.card,
    alignSelf: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: fixedColors.cameraControl,
  },
  message: { color: fixedColors.onCameraControl },
});
