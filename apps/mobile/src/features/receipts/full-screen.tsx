import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading, IconButton, layoutStyles, space, useColors, useText } from '@/ui';
import { Overlay } from '@/ui/overlay';
import { receiptsText } from './text';

interface FullScreenProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** Covers the screen instead of leaving it, so that a form under it keeps what she typed. */
export function FullScreen({ title, onClose, footer, children }: FullScreenProps): ReactNode {
  const t = useText(receiptsText);
  const { top, bottom } = useSafeAreaInsets();
  const frame = { backgroundColor: useColors().ground, paddingTop: top, paddingBottom: bottom };

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[layoutStyles.fill, frame]}>
        <View style={styles.header}>
          <Heading style={layoutStyles.fill}>{title}</Heading>
          <IconButton icon={X} label={t.view.close} onPress={onClose} />
        </View>
        <View style={layoutStyles.fill}>{children}</View>
        {footer && <View style={[layoutStyles.readable, styles.footer]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  footer: { paddingVertical: space.md },
});
