import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { IconButton } from './button';
import { RADIUS, space, usePaints } from './theme';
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
    <Box style={[styles.pager, usePaints().fill.surface]}>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <Box aria-live="polite" style={styles.words}>
        <Text variant="strong" align="center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="quiet" align="center">
            {subtitle}
          </Text>
        )}
      </Box>
      <IconButton icon={ChevronRight} label={nextLabel} onPress={() => onStep(1)} />
    </Box>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  words: { flex: 1, paddingVertical: space.sm },
});
