import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Tappable } from './tappable';
import { type ColorName, RADIUS, space, useColors } from './theme';
import { Text } from './typography';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'accentSoft', ink: 'accent' },
  plain: { fill: undefined, ink: 'accent' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
} as const satisfies Record<string, { fill: ColorName | undefined; ink: ColorName }>;

interface ButtonProps {
  readonly label: string;
  /** While a returned promise is pending, further taps are ignored. */
  readonly onPress: () => unknown;
  readonly look?: keyof typeof LOOKS;
  readonly icon?: IconShape;
  readonly disabled?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  readonly spokenLabel?: string;
}

/** Work that is over sooner is not worth a redraw, which would only delay its result. */
const NOTICEABLE_MS = 200;

function useOneAtATime(action: () => unknown): { run: () => Promise<void>; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (): Promise<void> => {
    const outcome = running.current ? undefined : action();
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    const timer = setTimeout(() => setBusy(true), NOTICEABLE_MS);
    await outcome.finally(() => {
      clearTimeout(timer);
      running.current = false;
      setBusy(false);
    });
  };
  return { run, busy };
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  disabled,
  spokenLabel,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { run, busy } = useOneAtATime(onPress);
  const { fill, ink } = LOOKS[look];

  return (
    <Tappable
      onPress={run}
      disabled={disabled}
      aria-busy={busy}
      aria-label={spokenLabel}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, busy && styles.busy]}
    >
      {icon && <Icon shape={icon} color={ink} size={20} />}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** The main button of a screen that lists things. */
export function AddButton(props: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>): ReactNode {
  return <Button icon={Plus} {...props} />;
}

interface IconButtonProps {
  readonly icon: IconShape;
  readonly label: string;
  readonly onPress: () => unknown;
  readonly color?: ColorName;
  readonly disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps): ReactNode {
  const { run } = useOneAtATime(onPress);
  return (
    <Tappable aria-label={label} onPress={run} disabled={disabled} style={styles.iconButton}>
      <Icon shape={icon} color={color} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1, minWidth: 0 },
  busy: { opacity: 0.8 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
