import './elements.web.css';
import type { CSSProperties, HTMLAttributes } from 'react';
import { StyleSheet } from 'react-native';
import { weakMapMemoize } from 'reselect';
import type { Elements } from './elements.types';

// react-native-web gives each View and Text the hooks for gestures and measuring, and a layer of its own.
// Bare elements with the same styles take a fraction of that time to draw.

type Merged = readonly [classNames: string, inline: CSSProperties | undefined];
type Attributes = Pick<HTMLAttributes<HTMLElement>, 'className' | 'style'>;

/** On the web, `StyleSheet` is also the function that merges styles. */
const merge = StyleSheet as unknown as (styles: unknown) => Merged;

const attributesOf = weakMapMemoize((baseClass: string, ...styles: unknown[]): Attributes => {
  const [classNames, inline] = merge(styles);
  return { className: `${baseClass} ${classNames}`, style: inline };
});

function styled(baseClass: string, style: unknown): Attributes {
  return attributesOf(baseClass, ...[style].flat(Number.POSITIVE_INFINITY));
}

export const Box: Elements['Box'] = ({ style, accessible: _, ...props }) => (
  <div {...props} {...styled('box', style)} />
);

export const PlainText: Elements['PlainText'] = ({
  style,
  level,
  maxFontSizeMultiplier: _scale,
  selectable: _selectable,
  ...props
}) => {
  const Tag = level ? (`h${level}` as const) : 'span';
  // A screen's title gets the focus when she arrives.
  return <Tag {...props} {...styled('text', style)} tabIndex={level === 1 ? -1 : undefined} />;
};

export const Control: Elements['Control'] = ({ style, onPress, ...props }) => (
  <button type="button" {...props} {...styled('control', style)} onClick={() => onPress()} />
);
