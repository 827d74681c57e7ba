import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { fixedColors } from '@/theme/colors';

interface MagnifierProps {
  /** An SVG transform. The lens is centered on the origin, with a radius of 39. */
  transform: string;
  frameColor: string;
  lensColor?: string;
}

/** The mascot, for use inside an `Svg`. */
export function Magnifier({
  transform,
  frameColor,
  lensColor = fixedColors.illustrationLens,
}: MagnifierProps): ReactElement {
  const { illustrationBlush, illustrationInk } = fixedColors;
  return (
    <G transform={transform}>
      <Path d="M29 29 48 48" stroke={frameColor} strokeWidth={15} strokeLinecap="round" />
      <Circle r={34} fill={lensColor} stroke={frameColor} strokeWidth={10} />
      <G transform="rotate(-7) translate(-2 0)">
        <Ellipse cx={-17} cy={6} rx={5.5} ry={4} fill={illustrationBlush} />
        <Ellipse cx={17} cy={6} rx={5.5} ry={4} fill={illustrationBlush} />
        <Ellipse cx={-10} cy={-3} rx={3.6} ry={5} fill={illustrationInk} />
        <Ellipse cx={10} cy={-3} rx={3.6} ry={5} fill={illustrationInk} />
        <Path
          d="M-4 7q4 4.5 8 0"
          fill="none"
          stroke={illustrationInk}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </G>
    </G>
  );
}
