import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_WIDTH, space } from './theme';

interface LayoutProps {
  readonly children: ReactNode;
  readonly gap?: keyof typeof space;
}

export function Stack({ children, gap = 'md' }: LayoutProps): ReactNode {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}

/** Equal columns, which fall under each other when the screen is narrow or the text large. */
export function Columns({
  children,
  gap = 'md',
  minWidth = 136,
}: LayoutProps & { readonly minWidth?: number }): ReactNode {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={[styles.columns, { gap: space[gap] }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
