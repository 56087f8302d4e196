import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from './layout';

/** Hides a whole screen without unmounting it, so that what she typed there stays. */
export function Shown({
  when,
  children,
}: {
  readonly when: boolean;
  readonly children: ReactNode;
}): ReactNode {
  return <View style={when ? layoutStyles.fill : { display: 'none' }}>{children}</View>;
}
