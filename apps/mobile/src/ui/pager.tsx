import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { RADIUS, space, useColors } from './theme';
import { Text } from './typography';

interface PagerProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly previousLabel: string;
  readonly nextLabel: string;
  readonly onStep: (step: -1 | 1) => unknown;
}

/** Steps through weeks, months or years. */
export function Pager({ title, subtitle, previousLabel, nextLabel, onStep }: PagerProps): ReactNode {
  return (
    <View style={[styles.pager, { backgroundColor: useColors().surface }]}>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <View aria-live="polite" style={styles.words}>
        <Text variant="strong" align="center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="quiet" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={ChevronRight} label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  words: { flex: 1, paddingVertical: space.sm },
});
