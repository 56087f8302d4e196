import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { RADIUS, space, usePaints } from './theme';
import { Heading, Text } from './typography';

interface SectionHeadingProps {
  readonly title: string;
  /** A total or other short text at the right. */
  readonly aside?: string;
}

export function SectionHeading({ title, aside }: SectionHeadingProps): ReactNode {
  return (
    <Box style={styles.heading}>
      <Heading variant="strong" style={styles.title}>
        {title}
      </Heading>
      {aside !== undefined && (
        <Text variant="small" color="quiet">
          {aside}
        </Text>
      )}
    </Box>
  );
}

interface SectionProps extends Partial<SectionHeadingProps> {
  /** One line of explanation under the group. */
  readonly note?: string;
  readonly children: ReactNode;
}

/** An inset group of `Row`s and `Block`s. */
export function Section({ title, aside, note, children }: SectionProps): ReactNode {
  const { fill } = usePaints();
  return (
    <Box>
      {title !== undefined && <SectionHeading title={title} aside={aside} />}
      <Box style={[styles.group, fill.surface]}>
        <Box style={styles.hideFirstHairline}>{children}</Box>
      </Box>
      {note !== undefined && (
        <Text variant="small" color="quiet" style={styles.note}>
          {note}
        </Text>
      )}
    </Box>
  );
}

/** Free content inside a `Section`. */
export function Block({ children }: { readonly children: ReactNode }): ReactNode {
  return <Box style={[styles.block, usePaints().edge.hairline]}>{children}</Box>;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  group: { borderRadius: RADIUS, overflow: 'hidden' },
  hideFirstHairline: { marginTop: -1 },
  note: { paddingHorizontal: space.xs, paddingTop: space.sm },
  block: { padding: space.lg, gap: space.md, borderTopWidth: 1 },
});
