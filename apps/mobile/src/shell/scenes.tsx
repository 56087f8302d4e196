import type { NavigationState } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '@/ui';

interface Descriptor {
  render(): ReactNode;
}

const Scene = memo(({ descriptor, isInFront }: { descriptor?: Descriptor; isInFront: boolean }) => (
  <Box aria-hidden={!isInFront} style={[styles.scene, isInFront ? styles.inFront : styles.behind]}>
    {descriptor?.render()}
  </Box>
));

export interface ScenesProps {
  readonly state: Pick<NavigationState, 'index' | 'routes'>;
  readonly descriptors: Readonly<Record<string, Descriptor>>;
}

/**
 * A navigator's screens in a browser, which has no native transitions or headers to show. The navigators' own views
 * would restyle a whole screen at each switch, and measure the page before it is first painted.
 */
export function Scenes({ state, descriptors }: ScenesProps): ReactNode {
  return (
    <Box style={styles.stage}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} isInFront={index === state.index} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, position: 'relative', zIndex: 0 },
  scene: { position: 'absolute', width: '100%', height: '100%', contain: 'strict' } as ViewStyle,
  inFront: { zIndex: 1 },
  // Neither painted nor focusable. Unlike `display: none`, it keeps the layout and the scroll position.
  behind: { contentVisibility: 'hidden' } as ViewStyle,
});
