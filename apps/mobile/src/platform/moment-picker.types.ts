import type { Language } from '@childminder/core/language';
import type { ReactNode } from 'react';

export interface MomentPickerProps {
  readonly mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  readonly value: string;
  readonly language: Language;
  readonly onPick: (value: string) => void;
  /** Draws the control that opens the picker. */
  readonly trigger: (open: () => void) => ReactNode;
  /** Draws a sheet around a picker that brings no dialog of its own. */
  readonly sheet: (picker: ReactNode, done: () => void, cancel: () => void) => ReactNode;
}
