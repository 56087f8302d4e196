import type { ComponentType, ReactNode } from 'react';
import type { PressableProps, StyleProp, TextProps, ViewProps, ViewStyle } from 'react-native';

type Labelled = Pick<ViewProps, 'role' | 'aria-label' | 'aria-hidden' | 'aria-live'>;

interface BoxProps extends Labelled, Pick<ViewProps, 'accessible' | 'children' | 'style'> {}

export interface PlainTextProps
  extends Labelled,
    Pick<TextProps, 'children' | 'maxFontSizeMultiplier' | 'selectable' | 'style'> {
  /** Makes it a heading. */
  readonly level?: 1 | 2 | 3;
}

export interface ControlProps
  extends Labelled,
    Pick<PressableProps, 'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected'> {
  readonly onPress: () => void;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** What rows, sections and buttons are drawn with. */
export interface Elements {
  /** A `View` that is only for layout. To hold something absolute, it needs `position: 'relative'`. */
  readonly Box: ComponentType<BoxProps>;
  readonly PlainText: ComponentType<PlainTextProps>;
  /** Shows that it is pressed, and is dimmed while disabled. */
  readonly Control: ComponentType<ControlProps>;
}
