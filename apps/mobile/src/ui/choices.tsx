import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { CheckRow } from './row';
import { Section } from './section';
import { Tappable } from './tappable';
import { RADIUS, space, usePaints } from './theme';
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

/** One of her own few, such as her children. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { fill, edge } = usePaints();
  return (
    <Box role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const checked = option.value === value;
        const look = checked ? [fill.accent, edge.accent] : [fill.surface, edge.outline];
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.option, styles.chip, look]}
          >
            <Text color={checked ? 'onAccent' : 'text'}>{option.label}</Text>
          </Tappable>
        );
      })}
    </Box>
  );
}

/** Ready answers for the text field above it, on one line that scrolls sideways. */
export function Suggestions<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { fill } = usePaints();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
      <Box role="radiogroup" aria-label={label} style={styles.suggestions}>
        {options.map((option, place) => (
          <Tappable
            // biome-ignore lint/suspicious/noArrayIndexKey: they keep no state, and a value need not be text
            key={place}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.suggestion}
          >
            <Text variant="small" color="accent" style={[styles.pill, fill.accentSoft]}>
              {option.label}
            </Text>
          </Tappable>
        ))}
      </Box>
    </ScrollView>
  );
}

/** One of several options that are long or need a hint. */
export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Box role="radiogroup" aria-label={label}>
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
    </Box>
  );
}

/** One of up to four short, fixed options, on one line. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { fill, edge } = usePaints();
  return (
    <Box role="radiogroup" aria-label={label} style={[styles.segments, fill.surface]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.option, styles.segment, checked && [fill.accentSoft, edge.accent]]}
          >
            <Text variant={checked ? 'strong' : 'body'} color={checked ? 'accent' : 'quiet'} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}

interface TogglesProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  readonly isOn: (value: Value) => boolean;
  readonly onToggle: (value: Value) => void;
}

/** Any of up to seven very short options, on one line. */
export function Toggles<Value>({ label, options, isOn, onToggle }: TogglesProps<Value>): ReactNode {
  const { fill, edge } = usePaints();
  return (
    <Box role="group" aria-label={label} style={[styles.segments, fill.surface]}>
      {options.map((option) => {
        const checked = isOn(option.value);
        return (
          <Tappable
            key={String(option.value)}
            role="checkbox"
            aria-checked={checked}
            onPress={() => onToggle(option.value)}
            style={[styles.option, styles.segment, styles.toggle, edge.surface, checked && fill.accent]}
          >
            <Text color={checked ? 'onAccent' : 'text'}>{option.label}</Text>
          </Tappable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { maxWidth: '100%', paddingHorizontal: space.md },
  suggestions: { flexDirection: 'row', gap: space.sm },
  suggestion: { justifyContent: 'center', outlineOffset: -3 },
  pill: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: RADIUS, overflow: 'hidden' },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  segment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.xs, borderColor: 'transparent' },
  // Seven of the usual 48 do not fit on a small phone.
  toggle: { minWidth: 44, borderWidth: 2 },
});
