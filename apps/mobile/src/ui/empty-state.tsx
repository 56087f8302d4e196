import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { Button } from './button';
import { Icon, type IconShape } from './icon';
import type { Action } from './notice';
import { space, useColors } from './theme';
import { Heading, Text } from './typography';

interface EmptyStateProps {
  readonly icon: IconShape;
  readonly title: string;
  /** Says what to do next. */
  readonly text?: string;
  readonly action?: Action;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <Box style={styles.empty}>
      <Box style={[styles.disc, { backgroundColor: useColors().accentSoft }]}>
        <Icon shape={icon} size={30} />
      </Box>
      <Heading align="center" style={styles.words}>
        {title}
      </Heading>
      {text !== undefined && (
        <Text color="quiet" align="center" style={styles.words}>
          {text}
        </Text>
      )}
      {action && <Button look="secondary" {...action} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: space.xl, paddingHorizontal: space.lg },
  words: { maxWidth: '100%' },
  disc: { padding: space.lg, borderRadius: 32 },
});
