import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CheckRow } from './row';
import { Section } from './section';
import { Tappable } from './tappable';
import { RADIUS, space, useColors } from './theme';
import { Text } from './typography';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly hint?: string;
}

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

interface ChipProps {
  readonly label: string;
  readonly checked: boolean;
  readonly onPress: () => void;
  readonly role?: 'radio' | 'checkbox';
}

export function Chip({ label, checked, onPress, role = 'radio' }: ChipProps): ReactNode {
  const colors = useColors();
  const look = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Tappable role={role} aria-checked={checked} onPress={onPress} style={[styles.option, styles.chip, look]}>
      <Text color={checked ? 'onAccent' : 'text'}>{label}</Text>
    </Tappable>
  );
}

export function ChipGroup({
  label,
  role = 'group',
  children,
}: {
  readonly label: string;
  readonly role?: 'group' | 'radiogroup';
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.chips}>
      {children}
    </View>
  );
}

/** One of a few short options. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

/** Ready answers for the text field above it, on one line that scrolls sideways. */
export function Suggestions({ label, options, value, onChange }: ChoiceProps<string>): ReactNode {
  const colors = useColors();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={label} style={styles.suggestions}>
        {options.map((option) => (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.suggestion}
          >
            <Text
              variant="small"
              color="accent"
              style={[styles.pill, { backgroundColor: colors.accentSoft }]}
            >
              {option.label}
            </Text>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

/** One of several options that are long or need a hint. */
export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Section>
        {options.map((option) => (
          <CheckRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.hint}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </Section>
    </View>
  );
}

/** Switches between two or three views. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, { backgroundColor: colors.surface }]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              styles.segment,
              checked && { backgroundColor: colors.accentSoft, borderColor: colors.accent },
            ]}
          >
            <Text variant={checked ? 'strong' : 'body'} color={checked ? 'accent' : 'quiet'} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { maxWidth: '100%' },
  suggestions: { flexDirection: 'row', gap: space.sm },
  suggestion: { justifyContent: 'center', outlineOffset: -3 },
  pill: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: RADIUS, overflow: 'hidden' },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  segment: { flexGrow: 1, borderColor: 'transparent' },
});
