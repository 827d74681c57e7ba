import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorPair, fixedColors } from '@/theme/colors';
import { headerRow } from '@/theme/tokens';

/** Whether the bar lies over the camera preview or on the screen's background. */
export type TopBarVariant = 'camera' | 'plain';

export const TOP_BAR_BUTTON_COLORS: Record<TopBarVariant, ColorPair | undefined> = {
  camera: { foreground: fixedColors.onCameraControl, container: fixedColors.cameraControl },
  plain: undefined,
};

export function CaptureTopBar({
  leading,
  children,
}: PropsWithChildren<{ leading: ReactNode }>): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>{leading}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: headerRow,
  leading: { flex: 1, flexDirection: 'row' },
});
