import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { FieldScroller } from './field-scroller';
import { Overlay } from './overlay';
import { uiText } from './text';
import { MAX_TITLE_SCALE, RADIUS, space, useColors, useIsWide } from './theme';
import { Heading } from './typography';
import { useText } from './use-text';

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Rises from the bottom, within reach of her thumb, for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const colors = useColors();
  const t = useText(uiText);
  const wide = useIsWide();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          wide && styles.centred,
          { backgroundColor: colors.scrim, paddingTop: insets.top + space.xl },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.floating,
            { backgroundColor: colors.ground, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Heading maxFontSizeMultiplier={MAX_TITLE_SCALE.heading} style={styles.title}>
              {title}
            </Heading>
            <IconButton icon={X} label={t.close} onPress={onClose} />
          </View>
          <FieldScroller contentContainerStyle={styles.content}>{children}</FieldScroller>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  floating: { borderRadius: RADIUS, marginBottom: space.xl },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, padding: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
