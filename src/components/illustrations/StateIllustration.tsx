import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme/colors';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners } from '@/theme/tokens';

import { Magnifier } from './Magnifier';
import type { IconComponent } from '../icons/iconComponent';

export function StateIllustration({ icon: Icon }: { icon?: IconComponent }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={224} height={180}>
        <Circle cx={112} cy={90} r={90} fill={colors.primaryContainer} />
        <Circle cx={14} cy={44} r={7} fill={fixedColors.brandAccent} />
        <Circle cx={214} cy={56} r={5} fill={fixedColors.illustrationLine} />
        <G transform="rotate(-7 98 87)" strokeLinecap="round">
          <Rect
            x={46}
            y={24}
            width={104}
            height={126}
            rx={17}
            fill={fixedColors.illustrationPaper}
            stroke={colors.border}
          />
          <Path d="M65 50h52" stroke={fixedColors.brandPrimary} strokeWidth={8} />
          <Path
            d="M65 74h66M65 98h50M65 120h32"
            stroke={fixedColors.illustrationLine}
            strokeWidth={8}
          />
        </G>
        {!Icon && (
          <Magnifier transform="translate(150 114) scale(0.95)" frameColor={colors.primary} />
        )}
      </Svg>
      {Icon && (
        <View style={styles.badge}>
          <Icon color={colors.onPrimary} size={34} />
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { alignSelf: 'center' },
  badge: {
    ...corners.full,
    position: 'absolute',
    left: 115,
    top: 81,
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderColor: colors.background,
    borderWidth: 4,
  },
}));
