import { createContext, createElement, type ReactNode, use } from 'react';
import { type TextStyle, useColorScheme, useWindowDimensions, type ViewStyle } from 'react-native';
import { browserTextScale } from '@/platform/browser-text-scale';

const light = {
  ground: '#F4F1EC',
  surface: '#FFFFFF',
  text: '#1B2426',
  quiet: '#566164',
  hairline: '#E2DED6',
  outline: '#7C8688',
  accent: '#0B5C66',
  onAccent: '#FFFFFF',
  accentSoft: '#DCECEC',
  answer: '#0B5C66',
  onAnswer: '#FFFFFF',
  warning: '#7A4A00',
  warningSoft: '#FBEBCB',
  danger: '#B3261E',
  dangerSoft: '#FBE4E1',
  chartSecond: '#B97A2B',
  scrim: 'rgba(10, 16, 17, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#121616',
  surface: '#1E2424',
  text: '#EEF1EF',
  quiet: '#A9B4B3',
  hairline: '#323A3A',
  outline: '#7F8B8B',
  accent: '#7CCFD6',
  onAccent: '#04282D',
  accentSoft: '#173A3E',
  answer: '#12484F',
  onAnswer: '#FFFFFF',
  warning: '#F3C574',
  warningSoft: '#3A2E14',
  danger: '#FFB4A9',
  dangerSoft: '#44201C',
  chartSecond: '#E0AC62',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 12;
export const TOUCH_SIZE = 48;
export const CONTENT_WIDTH = 680;
const WIDE_SCREEN = 900;

export const typeScale = {
  answer: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  small: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

/** A header never scrolls away, and its title is large already. */
export const MAX_TITLE_SCALE = { title: 1.2, heading: 1.4 };

/** Each colour as a style. They keep their identity, so what is styled with them is resolved only once. */
export interface Paints {
  readonly fill: Record<ColorName, Pick<ViewStyle, 'backgroundColor'>>;
  readonly edge: Record<ColorName, ViewStyle>;
  readonly ink: Record<ColorName, TextStyle>;
}

function themeOf(colors: Colors): { readonly colors: Colors; readonly paints: Paints } {
  const stylesFor = <Key extends keyof TextStyle>(property: Key): Record<ColorName, Record<Key, string>> =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { [property]: color }])) as never;
  const paints = {
    fill: stylesFor('backgroundColor'),
    edge: stylesFor('borderColor'),
    ink: stylesFor('color'),
  };
  return { colors, paints };
}

const themes = { light: themeOf(light), dark: themeOf(dark) };
const CurrentTheme = createContext(themes.light);

/** Follows the device's light or dark setting once, instead of in every piece of text. */
export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactNode {
  return createElement(
    CurrentTheme,
    { value: themes[useColorScheme() === 'dark' ? 'dark' : 'light'] },
    children,
  );
}

export function useColors(): Colors {
  return use(CurrentTheme).colors;
}

export function usePaints(): Paints {
  return use(CurrentTheme).paints;
}

/** How much larger she wants text, on her phone or in her browser. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * browserTextScale;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_SCREEN;
}
