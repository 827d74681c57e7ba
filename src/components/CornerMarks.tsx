import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fixedColors } from '@/theme/colors';

interface CornerMarksProps {
  length: number;
  radius: number;
  thickness: number;
}

/** White brackets centered on the four corners of the parent view. */
export function CornerMarks({ length, radius, thickness }: CornerMarksProps): ReactNode {
  const inset = -thickness / 2;
  const positions = [
    { top: inset, left: inset },
    { top: inset, right: inset },
    { bottom: inset, right: inset },
    { bottom: inset, left: inset },
  ];

  return positions.map((position, index) => (
    <View
      key={index}
      style={{
        ...position,
        position: 'absolute',
        width: length,
        height: length,
        borderColor: fixedColors.onCameraControl,
        borderTopWidth: thickness,
        borderLeftWidth: thickness,
        borderTopLeftRadius: radius - inset,
        transform: [{ rotate: `${index * 90}deg` }],
      }}
    />
  ));
}
