import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './icon';
import type { Action } from './notice';
import { useCountAsRow } from './section-if-any';
import { Tappable } from './tappable';
import { type ColorName, space, useColors } from './theme';
import { Text } from './typography';

export interface RowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly subtitleColor?: ColorName;
  /** An amount or other short text, right-aligned. */
  readonly value?: string;
  readonly icon?: IconShape;
  readonly iconColor?: ColorName;
  /** For a total. */
  readonly strong?: boolean;
  /** Stands before the chevron. */
  readonly badge?: ReactNode;
  /** Takes the chevron's place, such as a lock. Not for a control: see `action`. */
  readonly trailing?: ReactNode;
  /** A control of its own beside the row. */
  readonly action?: ReactNode;
  readonly onPress?: () => void;
  readonly control?: Pick<
    PressableProps,
    'role' | 'aria-checked' | 'aria-expanded' | 'aria-label' | 'disabled'
  >;
}

type WordsProps = Pick<RowProps, 'title' | 'subtitle' | 'subtitleColor' | 'value' | 'strong'>;

/** Apart from the row, whose handlers are new at each redraw, so that only words that changed are drawn again. */
const Words = memo(function Words({
  title,
  subtitle,
  subtitleColor = 'quiet',
  value,
  strong,
}: WordsProps): ReactNode {
  const variant = strong ? 'strong' : 'body';
  return (
    <View style={styles.words}>
      <View style={styles.line}>
        <Text variant={variant} style={styles.title}>
          {title}
        </Text>
        {value !== undefined && (
          <Text variant={variant} align="right" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {subtitle ? (
        <Text variant="small" color={subtitleColor}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
});

export function Row({
  title,
  subtitle,
  subtitleColor,
  value,
  icon,
  iconColor,
  strong,
  badge,
  trailing,
  action,
  onPress,
  control,
}: RowProps): ReactNode {
  const colors = useColors();
  useCountAsRow();
  const hasGutter = !action && trailing === undefined;
  const contentStyle = [styles.content, hasGutter && styles.gutter];
  const content = (
    <>
      {icon && <Icon shape={icon} color={iconColor} />}
      <Words title={title} subtitle={subtitle} subtitleColor={subtitleColor} value={value} strong={strong} />
      {badge}
      {trailing}
      {onPress && hasGutter && (
        <View style={styles.chevron}>
          <Icon shape={ChevronRight} color="outline" size={18} />
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.row, { borderColor: colors.hairline }]}>
      {onPress ? (
        <Tappable {...control} onPress={onPress} style={contentStyle}>
          {content}
        </Tappable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** Ends a group with the way to add to it. */
export function AddRow({ label, onPress }: Action): ReactNode {
  return (
    <View style={[styles.row, { borderColor: useColors().hairline }]}>
      <Tappable onPress={onPress} style={styles.content}>
        <Icon shape={Plus} />
        <Text variant="strong" color="accent" style={styles.words}>
          {label}
        </Text>
      </Tappable>
    </View>
  );
}

interface ToggleRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'value' | 'icon'> {
  readonly checked: boolean;
  readonly onChange: (checked: boolean) => void;
  readonly disabled?: boolean;
}

/** The whole row is the switch, so that it is easy to hit with one hand. */
export function SwitchRow({ checked, onChange, disabled, ...row }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const toggle = (
    <View
      style={[
        styles.track,
        checked
          ? { backgroundColor: colors.accent, alignItems: 'flex-end' }
          : { backgroundColor: colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <Row
      {...row}
      trailing={toggle}
      onPress={() => onChange(!checked)}
      control={{ role: 'switch', 'aria-checked': checked, disabled }}
    />
  );
}

export function CheckRow({
  checked,
  onChange,
  disabled,
  role = 'checkbox',
  ...row
}: ToggleRowProps & { readonly role?: 'checkbox' | 'radio' }): ReactNode {
  const colors = useColors();
  const mark = (
    <View
      style={[
        styles.mark,
        role === 'radio' && styles.round,
        checked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.outline },
      ]}
    >
      {checked && <Icon shape={Check} color="onAccent" size={16} />}
    </View>
  );
  return (
    <Row
      {...row}
      trailing={mark}
      onPress={() => onChange(!checked)}
      control={{ role, 'aria-checked': checked, disabled }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  // The chevron hangs in this margin, so that amounts line up with and without one.
  gutter: { paddingRight: space.xl + space.xs },
  chevron: { position: 'absolute', top: 0, bottom: 0, right: 6, justifyContent: 'center' },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', maxWidth: '100%' },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  action: { flexDirection: 'row', paddingRight: space.sm },
  track: { width: 48, padding: 3, borderRadius: 15 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  mark: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 12 },
});
