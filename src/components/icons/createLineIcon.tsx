import type { LucideIconNode } from 'lucide-react-native';
import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { IconComponent, IconProps } from './iconComponent';

/**
 * Draws the paths and ellipses of `iconNode` in Lucide's style. Lucide exports its own factory only
 * from the package root, which would add every icon to the bundle.
 */
export function createLineIcon(iconNode: LucideIconNode[]): IconComponent {
  return function LineIcon({ color, size, strokeWidth = 2 }: IconProps): ReactElement {
    return (
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {iconNode.map(([tagName, { key, ...attributes }]) =>
          tagName === 'ellipse' ? (
            <Ellipse key={key} {...attributes} />
          ) : (
            <Path key={key} {...attributes} />
          ),
        )}
      </Svg>
    );
  };
}
