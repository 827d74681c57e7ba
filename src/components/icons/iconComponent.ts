import type { ComponentType } from 'react';

export interface IconProps {
  color: string;
  size: number;
  strokeWidth?: number;
}

/** A Lucide icon, or a drawing with the same props. */
export type IconComponent = ComponentType<IconProps>;
