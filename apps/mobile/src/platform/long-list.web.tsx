import { inGroupsOf } from '@childminder/core/lists';
import { memo, type ReactNode, startTransition, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { ListLine, LongListComponent, LongListProps } from './long-list.types';

const MIN_LINE_HEIGHT = 48;
/** Each step costs a layout and a paint, however few lines it adds. */
const LINES_PER_STEP = 4;
const LINES_PER_GROUP = 12;
/** Without it, each step paints all the lines above it again. */
const PAINTED_ONCE = { contain: 'content' };

type LineProps<Line extends ListLine> = Pick<LongListProps<Line>, 'renderLine'> & { readonly line: Line };

const DrawnLine = memo(({ line, renderLine }: LineProps<ListLine>) => renderLine(line)) as <
  Line extends ListLine,
>(
  props: LineProps<Line>,
) => ReactNode;

/**
 * Grows as she scrolls, and measures nothing. FlashList has a browser lay the page out again for every row that it
 * places, which drops frames, and in a tab that is out of sight takes a second.
 */
export const LongList: LongListComponent = ({ lines, renderLine, header, empty, contentStyle, ref }) => {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(
    ref,
    () => ({ scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }) }),
    [],
  );
  const [steps, setSteps] = useState(0);
  const count = Math.ceil(useWindowDimensions().height / MIN_LINE_HEIGHT) + steps * LINES_PER_STEP;
  const follow = (scrolled: number): void =>
    startTransition(() => setSteps(Math.ceil(Math.max(0, scrolled) / MIN_LINE_HEIGHT / LINES_PER_STEP)));

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
    >
      {header}
      {lines.length === 0 && empty}
      {/* As a block: a flex box would lay out all its lines again for each that is added. */}
      <div>
        {inGroupsOf(lines.slice(0, count), LINES_PER_GROUP).map((group, place) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a group is a place in the list
          <div key={place} style={PAINTED_ONCE}>
            {group.map((line) => (
              <DrawnLine key={line.key} line={line} renderLine={renderLine} />
            ))}
          </div>
        ))}
      </div>
    </ScrollView>
  );
};
