import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { RADIUS, space, usePaints } from './theme';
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
    <Box
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, usePaints().fill[fill]]}
    >
      <Icon shape={icon} color={ink} />
      <Box style={styles.words}>
        <Text variant="small">{text}</Text>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" color={ink}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Box>
    </Box>
  );
}

/** A short status, such as "provisional" or a count. */
export function Badge({ text, tone = 'info' }: { readonly text: string; readonly tone?: Tone }): ReactNode {
  const { fill, ink } = TONES[tone];
  return (
    <Box style={[styles.badge, usePaints().fill[fill]]}>
      <Text variant="small" color={ink}>
        {text}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: RADIUS },
  words: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -space.sm },
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: space.sm },
});
