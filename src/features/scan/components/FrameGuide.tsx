import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CornerMarks } from '@/components/CornerMarks';
import { getFrameGuide } from '@/domain/image/frameGuide';
import type { Rect, Size } from '@/domain/image/geometry';
import { useTheme } from '@/theme/theme';

const CORNER_RADIUS = 20;

function buildRoundedRectPath({ x, y, width, height }: Rect, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}`,
    `V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** Dims the preview outside the frame. */
export function FrameGuide({ previewSize }: { previewSize: Size }): ReactElement {
  const { colors } = useTheme();
  const frame = getFrameGuide(previewSize);
  const previewPath = `M0 0H${previewSize.width}V${previewSize.height}H0Z`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...previewSize}>
        <Path
          d={previewPath + buildRoundedRectPath(frame, CORNER_RADIUS)}
          fill={colors.scrim}
          fillRule="evenodd"
        />
      </Svg>
      <View
        style={{
          position: 'absolute',
          left: frame.x,
          top: frame.y,
          width: frame.width,
          height: frame.height,
        }}
      >
        <CornerMarks length={48} radius={CORNER_RADIUS} thickness={4} />
      </View>
    </View>
  );
}
