import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from './layout';
import { ScreenFrame, type ScreenFrameProps } from './screen';
import { SectionHeading } from './section';
import { RADIUS, space, useColors } from './theme';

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

/** A screen with a list of any length, of which only the visible rows are drawn. `children` scroll above it. */
export function ListScreen<Item extends { readonly id: string }>({
  sections,
  renderItem,
  empty,
  children,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const colors = useColors();
  const lines = useMemo(() => sections.flatMap(linesOf), [sections]);

  const renderLine = (line: Line<Item>): ReactNode =>
    line.type === 'heading' ? (
      <View style={styles.heading}>
        {line.section.title !== undefined && (
          <SectionHeading title={line.section.title} aside={line.section.aside} />
        )}
      </View>
    ) : (
      <View
        style={[
          styles.item,
          line.first && styles.first,
          line.last && styles.last,
          { backgroundColor: colors.surface },
        ]}
      >
        <View style={line.first && styles.hideHairline}>{renderItem(line.item)}</View>
      </View>
    );

  return (
    <ScreenFrame {...frame}>
      <FlashList
        data={lines}
        keyExtractor={(line) => line.key}
        getItemType={(line) => line.type}
        renderItem={({ item }) => <View style={layoutStyles.readable}>{renderLine(item)}</View>}
        ListHeaderComponent={<View style={[layoutStyles.readable, styles.header]}>{children}</View>}
        ListEmptyComponent={<View style={layoutStyles.readable}>{empty}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
  header: { gap: space.lg, paddingTop: space.xs },
  heading: { paddingTop: space.lg },
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  hideHairline: { marginTop: -1 },
});
