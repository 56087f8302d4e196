import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { InSight } from '@/data';
import { Box, layoutStyles } from '@/ui';
import { WhenIdle } from './when-idle';

/** A screen behind another costs nothing: it is not redrawn, and a browser neither paints it nor lets it be focused. */
export function AtRestBehind({ children }: { readonly children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  return (
    <Box style={[layoutStyles.fill, styles.screen, !isInFront && styles.behind]}>
      <WhenIdle isNeeded={isInFront}>
        <InSight when={isInFront}>{children}</InSight>
      </WhenIdle>
    </Box>
  );
}

const styles = StyleSheet.create({
  // The navigator switches this off behind, and a browser would restyle everything that inherits it.
  screen: Platform.select({ web: { pointerEvents: 'auto' }, default: {} }),
  // Unlike `display: none`, this keeps the layout and the scroll position for when she comes back.
  behind: Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle, default: {} }),
});
