import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '@/platform/elements';
import type { ControlProps } from '@/platform/elements.types';
import { Icon, type IconShape } from './icon';
import type { Action } from './notice';
import { useCountAsRow } from './section-if-any';
import { Tappable } from './tappable';
import { type ColorName, space, useColors, usePaints } from './theme';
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
  /** Stands under the value, beside the subtitle, and leaves the chevron out. */
  readonly underValue?: ReactNode;
  /** A control of its own beside the row. */
  readonly action?: ReactNode;
  readonly onPress?: () => void;
  readonly control?: Pick<
    ControlProps,
    'role' | 'aria-checked' | 'aria-expanded' | 'aria-label' | 'disabled'
  >;
}

type WordsProps = Pick<
  RowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'value' | 'underValue' | 'strong'
> & { readonly style: ViewStyle };

function Words({
  title,
  subtitle,
  subtitleColor = 'quiet',
  value,
  underValue,
  strong,
  style,
}: WordsProps): ReactNode {
  const variant = strong ? 'strong' : 'body';
  const explanation = subtitle ? (
    <Text variant="small" color={subtitleColor} style={underValue !== undefined && styles.words}>
      {subtitle}
    </Text>
  ) : null;
  return (
    <Box style={style}>
      {value === undefined ? (
        <Text variant={variant}>{title}</Text>
      ) : (
        <Box style={styles.line}>
          <Text variant={variant} style={styles.title}>
            {title}
          </Text>
          <Text variant={variant} align="right" style={styles.value}>
            {value}
          </Text>
        </Box>
      )}
      {underValue ? (
        <Box style={styles.secondLine}>
          {explanation}
          {underValue}
        </Box>
      ) : (
        explanation
      )}
    </Box>
  );
}

/** The chevron hangs in the row's gutter, so that amounts line up with and without one. */
const IN_GUTTER = { marginLeft: -8, marginRight: -22 };

export function Row({
  icon,
  iconColor,
  badge,
  trailing,
  action,
  onPress,
  control,
  ...words
}: RowProps): ReactNode {
  const { edge } = usePaints();
  useCountAsRow();
  const hasGutter = !action && trailing === undefined;
  const rule = [styles.rule, edge.hairline];
  const style = [styles.content, hasGutter && styles.gutter, action ? styles.besideExtra : rule];
  const content = (
    <>
      {icon && <Icon shape={icon} color={iconColor} />}
      {badge ? (
        <Box style={[styles.words, styles.wrapping]}>
          <Words {...words} style={styles.besideExtra} />
          {badge}
        </Box>
      ) : (
        <Words {...words} style={styles.words} />
      )}
      {trailing}
      {onPress && hasGutter && !words.underValue && (
        <Icon shape={ChevronRight} color="outline" size={18} margins={IN_GUTTER} />
      )}
    </>
  );
  const row = onPress ? (
    <Tappable {...control} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <Box accessible style={style}>
      {content}
    </Box>
  );
  if (!action) return row;
  return (
    <Box style={[styles.wrapping, rule]}>
      {row}
      <Box style={styles.action}>{action}</Box>
    </Box>
  );
}

/** Ends a group with the way to add to it. */
export function AddRow({ label, onPress }: Action): ReactNode {
  return (
    <Tappable onPress={onPress} style={[styles.content, styles.rule, usePaints().edge.hairline]}>
      <Icon shape={Plus} />
      <Text variant="strong" color="accent" style={styles.words}>
        {label}
      </Text>
    </Tappable>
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
    <Box
      style={[
        styles.track,
        checked
          ? { backgroundColor: colors.accent, alignItems: 'flex-end' }
          : { backgroundColor: colors.outline },
      ]}
    >
      <Box style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </Box>
  );
  return (
    <Row
      {...row}
      {...(row.value === undefined ? { trailing: toggle } : { underValue: toggle })}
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
    <Box
      style={[
        styles.mark,
        role === 'radio' && styles.round,
        checked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.outline },
      ]}
    >
      {checked && <Icon shape={Check} color="onAccent" size={16} />}
    </Box>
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
  rule: { borderTopWidth: 1 },
  // A badge or button that would squeeze the words goes under them.
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  besideExtra: { flexGrow: 1, flexBasis: '58%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  gutter: { paddingRight: space.xl + space.xs },
  words: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  secondLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingTop: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', maxWidth: '100%' },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  action: { flexDirection: 'row', marginLeft: 'auto', maxWidth: '100%', paddingRight: space.sm },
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
