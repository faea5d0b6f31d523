import type { ComponentType } from 'react';

/** A Lucide icon, imported by subpath: `lucide-react-native/icons/house`. */
export type Icon = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  fill?: string;
}>;
