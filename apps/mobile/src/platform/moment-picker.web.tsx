import { type ReactNode, useRef } from 'react';
import type { MomentPickerProps } from './moment-picker.types';

// The browser's own field prints in the browser's language, not hers, so only its picker is used.
export function MomentPicker({ mode, value, onPick, trigger }: MomentPickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const open = (): void => {
    // Safari on the iPhone opens its picker on focus alone.
    input.current?.focus();
    input.current?.showPicker();
  };

  return (
    <>
      {trigger(open)}
      <input
        ref={input}
        type={mode}
        value={value === '24:00' ? '00:00' : value}
        onChange={({ target }) => target.value && onPick(target.value)}
        tabIndex={-1}
        aria-hidden
        style={{
          position: 'absolute',
          left: 0,
          bottom: 0,
          width: 1,
          height: 1,
          opacity: 0,
          border: 0,
          fontSize: 16,
        }}
      />
    </>
  );
}
