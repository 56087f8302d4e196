import './elements.web.css';
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import type { Elements } from './elements.types';

// react-native-web gives each View and Text the hooks for gestures and measuring, and a layer of its own.
// Bare elements with the same styles take a fraction of that time to draw.

type Resolved = readonly [classNames: string, inline: CSSProperties | undefined];

/** On the web, `StyleSheet` is also the function that merges styles. */
const resolve = StyleSheet as unknown as (style: unknown) => Resolved;

/** The same style objects in the same order lead to the same one. */
interface Combination {
  readonly followedBy: WeakMap<object, Combination>;
  resolved?: Resolved;
}

const noStyles: Combination = { followedBy: new WeakMap() };

function combine(before: Combination, style: unknown): Combination {
  if (!style) return before;
  if (Array.isArray(style)) return style.reduce(combine, before);
  const combination = before.followedBy.get(style) ?? { followedBy: new WeakMap() };
  before.followedBy.set(style, combination);
  return combination;
}

function styled(baseClass: string, style: unknown): { className: string; style: CSSProperties | undefined } {
  const combination = combine(noStyles, style);
  combination.resolved ??= resolve(style);
  const [classNames, inline] = combination.resolved;
  return { className: `${baseClass} ${classNames}`, style: inline };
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
