import { type ReactElement, type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { LongList } from '@/platform/long-list';
import type { LongListHandle } from '@/platform/long-list.types';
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
  /** Names what is listed, where that can change. Another subject starts at the top. */
  readonly subject?: string;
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
  subject,
  children,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const { fill } = usePaints();
  const lines = useMemo(() => sections.flatMap(linesOf), [sections]);
  const list = useRef<LongListHandle>(null);
  const shownSubject = useRef(subject);
  useLayoutEffect(() => {
    if (shownSubject.current !== subject) list.current?.scrollToTop();
    shownSubject.current = subject;
  }, [subject]);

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
        ref={list}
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
