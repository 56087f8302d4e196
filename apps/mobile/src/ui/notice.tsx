import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { RADIUS, space, useColors } from './theme';
import { Text } from './typography';

const TONES = {
  info: { fill: 'accentSoft', ink: 'accent', icon: Info },
  warning: { fill: 'warningSoft', ink: 'warning', icon: TriangleAlert },
  danger: { fill: 'dangerSoft', ink: 'danger', icon: CircleAlert },
} as const;

type Tone = keyof typeof TONES;

export interface Action {
  readonly label: string;
  readonly onPress: () => unknown;
}

interface NoticeProps {
  readonly text: string;
  readonly tone?: Tone;
  readonly action?: Action;
}

export function Notice({ text, tone = 'info', action }: NoticeProps): ReactNode {
  const { fill, ink, icon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[fill] }]}
    >
      <Icon shape={icon} color={ink} />
      <View style={styles.words}>
        <Text variant="small">{text}</Text>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" color={ink}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

/** A short status, such as "provisional" or a count. */
export function Badge({ text, tone = 'info' }: { readonly text: string; readonly tone?: Tone }): ReactNode {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      <Text variant="small" color={ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: RADIUS },
  words: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -space.sm },
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: space.sm },
});
