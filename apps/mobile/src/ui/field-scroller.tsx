import { type ReactNode, type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';
import { TOUCH_SIZE } from './theme';

/** For the field's hint or problem. */
const ROOM_BELOW = TOUCH_SIZE;

/** Keeps the focused field in view when the keyboard, or a notice above the main button, takes its room. */
export function FieldScroller(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const scrolledTo = useRef(0);

  const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // Measuring fails for a field that lies elsewhere, which is then not this view's to show.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
      if (y > scrolledTo.current) scroller.current?.scrollTo({ y });
    });
  };

  // A browser does this itself.
  if (Platform.OS === 'web') return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      onScroll={({ nativeEvent }) => {
        scrolledTo.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
