import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '@/platform/elements';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { RADIUS, space, typeScale, useFontScale, usePaints } from './theme';
import { Text } from './typography';

interface AnswerProps {
  readonly label: string;
  readonly value: string;
  /** Short lines under the figure. */
  readonly lines?: readonly string[];
  readonly onPress?: () => void;
}

const MAX_SCALE = 1.3;
const DIGIT_WIDTH_EM = 0.56;

/** A figure must never break across lines. */
function useSizeThatFits(value: string): keyof typeof typeScale {
  const { width } = useWindowDimensions();
  const widthEm = value.length * DIGIT_WIDTH_EM * Math.min(useFontScale(), MAX_SCALE);
  const room = width - 4 * space.lg;
  return (
    (['answer', 'title'] as const).find((size) => typeScale[size].fontSize * widthEm <= room) ?? 'heading'
  );
}

/** The one filled block of a screen: the figure that she came for. */
export function Answer({ label, value, lines = [], onPress }: AnswerProps): ReactNode {
  const style = [styles.answer, usePaints().fill.answer];
  const variant = useSizeThatFits(value);
  const content = (
    <>
      <Box style={styles.top}>
        <Text variant="strong" color="onAnswer" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon shape={ChevronRight} color="onAnswer" />}
      </Box>
      <Text variant={variant} color="onAnswer" maxFontSizeMultiplier={MAX_SCALE}>
        {value}
      </Text>
      {lines.length > 0 && (
        <Text variant="small" color="onAnswer">
          {lines.join('\n')}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <Box accessible style={style}>
      {content}
    </Box>
  );
}

const styles = StyleSheet.create({
  answer: { padding: space.lg, gap: space.xs, borderRadius: RADIUS },
  top: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
