import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorPair } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import type { IconComponent } from './iconComponent';

interface IconTileProps {
  icon: IconComponent;
  size?: number;
  colorPair?: ColorPair;
}

export function IconTile({ icon: Icon, size = 36, colorPair }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colorPair?.container ?? colors.primaryContainer;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon color={colorPair?.foreground ?? colors.primary} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
