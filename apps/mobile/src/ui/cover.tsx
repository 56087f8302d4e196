import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from './layout';
import { useColors } from './theme';

/** Set while her records must be out of sight. Its `content` shows in their place. */
export const Cover = createContext<{ readonly content?: ReactNode } | undefined>(undefined);

/** What lies under the cover stays mounted, so that a half-filled form is still there afterwards. */
export function Coverable({ children }: { readonly children: ReactNode }): ReactNode {
  const cover = use(Cover);
  const { ground } = useColors();
  return (
    <View style={layoutStyles.fill}>
      <View aria-hidden={cover && true} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {cover && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: ground }]}>
          {cover.content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { justifyContent: 'center' } });
