import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import type { IconProps } from './iconComponent';

/** The filled flag has one meaning: on this person's avoid list. */
export function AvoidFlag({ color, size }: IconProps): ReactElement {
  return <Flag color={color} fill={color} size={size} />;
}
