import type { ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** At least as high as a touch target. Lines of one type may be recycled into each other. */
export interface ListLine {
  readonly key: string;
  readonly type: string;
}

export interface LongListHandle {
  scrollToTop(): void;
}

export interface LongListProps<Line extends ListLine> {
  readonly ref: Ref<LongListHandle>;
  readonly lines: readonly Line[];
  readonly renderLine: (line: Line) => ReactElement;
  readonly header: ReactElement;
  readonly empty: ReactElement;
  readonly contentStyle: StyleProp<ViewStyle>;
}

/** A scrolling list of any length, which draws no more than she gets to see. */
export type LongListComponent = <Line extends ListLine>(props: LongListProps<Line>) => ReactNode;
