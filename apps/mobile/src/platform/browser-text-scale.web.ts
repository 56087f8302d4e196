const DEFAULT_FONT_PX = 16;

/** Her browser's font size setting, which leaves sizes in pixels alone. Read once, at the start. */
export const browserTextScale: number = Math.max(
  1,
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX,
);
