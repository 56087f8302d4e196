import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type ColorName, useColors } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle all of them. */
export type IconShape = LucideIcon;

interface IconProps {
  readonly shape: IconShape;
  readonly color?: ColorName;
  readonly size?: number;
  readonly margins?: { readonly marginLeft: number; readonly marginRight: number };
}

export function Icon({ shape: Shape, color = 'accent', size = 22, margins }: IconProps): ReactNode {
  return <Shape color={useColors()[color]} size={size} style={{ flexShrink: 0, ...margins }} aria-hidden />;
}
