import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme/colors';

import { Magnifier } from './Magnifier';

export function AppMark({ size }: { size: number }): ReactElement {
  const { brandPrimary, brandAccent, illustrationLine } = fixedColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Rect width={200} height={200} rx={46} fill={brandPrimary} />
      <G transform="rotate(-7 85 90)" strokeWidth={8} strokeLinecap="round">
        <Rect
          x={32}
          y={32}
          width={104}
          height={120}
          rx={17}
          fill={fixedColors.illustrationPaperTinted}
        />
        <Rect x={42} y={70} width={60} height={20} rx={7} fill={brandAccent} />
        <Path d="M50 56h56M50 80h30" stroke={brandPrimary} />
        <Path d="M50 104h26M50 128h18" stroke={illustrationLine} />
      </G>
      <Circle cx={123} cy={117} r={45} fill={brandPrimary} />
      <Magnifier
        transform="translate(123 117)"
        frameColor={brandAccent}
        lensColor={fixedColors.illustrationPaper}
      />
    </Svg>
  );
}
