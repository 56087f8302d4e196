export interface Splash {
  /** Call it before the first render, which would otherwise hide the splash screen. */
  hold(): void;
  hide(): void;
}
