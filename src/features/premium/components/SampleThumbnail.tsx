import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme/colors';

export function SampleThumbnail({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 44 44">
      <Rect width={44} height={44} rx={13} fill={fixedColors.illustrationPack} />
      <G transform="rotate(-7 22 22)" strokeWidth={2} strokeLinecap="round">
        <Rect x={7} y={11} width={30} height={22} rx={4} fill={fixedColors.illustrationPaper} />
        <Path d="M12 17h11" stroke={fixedColors.brandPrimary} />
        <Path d="M12 22h20M12 27h15" stroke={fixedColors.illustrationLine} />
      </G>
    </Svg>
  );
}
