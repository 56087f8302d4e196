import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { RADIUS, space, useColors } from './theme';
import { Text } from './typography';

interface AnswerProps {
  readonly label: string;
  readonly value: string;
  /** Short lines under the figure. */
  readonly lines?: readonly string[];
  readonly onPress?: () => void;
}

/** The one filled block of a screen: the figure that she came for. */
export function Answer({ label, value, lines = [], onPress }: AnswerProps): ReactNode {
  const style = [styles.answer, { backgroundColor: useColors().answer }];
  const content = (
    <>
      <View style={styles.top}>
        <Text variant="strong" color="onAnswer" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon shape={ChevronRight} color="onAnswer" />}
      </View>
      <Text variant="answer" color="onAnswer" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="small" color="onAnswer">
          {line}
        </Text>
      ))}
    </>
  );

  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { padding: space.lg, gap: space.xs, borderRadius: RADIUS },
  top: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
