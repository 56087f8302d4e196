import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { CONTENT_WIDTH, space, useFontScale } from './theme';

interface LayoutProps {
  readonly children: ReactNode;
  readonly gap?: keyof typeof gaps;
}

export function Stack({ children, gap = 'md' }: LayoutProps): ReactNode {
  return <Box style={gaps[gap]}>{children}</Box>;
}

/** Equal columns, which fall under each other when the screen is narrow or the text large. */
export function Columns({
  children,
  gap = 'md',
  minWidth = 136,
}: LayoutProps & { readonly minWidth?: number }): ReactNode {
  const flexBasis = minWidth * useFontScale();
  return (
    <Box style={[styles.columns, gaps[gap]]}>
      {Children.map(children, (child) => child && <Box style={[styles.column, { flexBasis }]}>{child}</Box>)}
    </Box>
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  readable: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    marginHorizontal: 'auto',
    paddingHorizontal: space.lg,
  },
});

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
