import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { LongList } from '@/platform/long-list';
import { layoutStyles } from './layout';
import { ScreenFrame, type ScreenFrameProps } from './screen';
import { SectionHeading } from './section';
import { RADIUS, space, usePaints } from './theme';

interface ListSection<Item> {
  readonly key: string;
  readonly title?: string;
  readonly aside?: string;
  readonly items: readonly Item[];
}

type Line<Item> =
  | { readonly type: 'heading'; readonly key: string; readonly section: ListSection<Item> }
  | {
      readonly type: 'item';
      readonly key: string;
      readonly item: Item;
      readonly first: boolean;
      readonly last: boolean;
    };

interface ListScreenProps<Item> extends ScreenFrameProps {
  readonly sections: readonly ListSection<Item>[];
  /** Draws a `Row`. Rows are recycled, so they keep no state. */
  readonly renderItem: (item: Item) => ReactNode;
  readonly empty?: ReactElement;
}

function linesOf<Item extends { readonly id: string }>(section: ListSection<Item>): Line<Item>[] {
  const items = section.items.map(
    (item, index): Line<Item> => ({
      type: 'item',
      key: item.id,
      item,
      first: index === 0,
      last: index === section.items.length - 1,
    }),
  );
  return items.length > 0 ? [{ type: 'heading', key: `heading:${section.key}`, section }, ...items] : [];
}

/** A screen with a list of any length. `children` scroll above it. */
export function ListScreen<Item extends { readonly id: string }>({
  sections,
  renderItem,
  empty,
  children,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const { fill } = usePaints();
  const lines = useMemo(() => sections.flatMap(linesOf), [sections]);

  const renderLine = (line: Line<Item>): ReactNode =>
    line.type === 'heading' ? (
      <Box style={styles.heading}>
        {line.section.title !== undefined && (
          <SectionHeading title={line.section.title} aside={line.section.aside} />
        )}
      </Box>
    ) : (
      <Box style={[line.first && styles.first, line.last && styles.last, fill.surface]}>
        <Box style={line.first && styles.hideHairline}>{renderItem(line.item)}</Box>
      </Box>
    );

  return (
    <ScreenFrame {...frame}>
      <LongList
        lines={lines}
        renderLine={(line) => <Box style={layoutStyles.readable}>{renderLine(line)}</Box>}
        header={<Box style={[layoutStyles.readable, styles.header]}>{children}</Box>}
        empty={<Box style={layoutStyles.readable}>{empty}</Box>}
        contentStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
  header: { gap: space.lg, paddingTop: space.xs },
  heading: { paddingTop: space.lg },
  first: { overflow: 'hidden', borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  hideHairline: { marginTop: -1 },
});
