import { useRef, useState } from 'react';
import { deviceValue, useStore } from '@/data';

interface Draft {
  readonly body: string;
  /** A photo that is kept on the device under this id. */
  readonly attachmentKey: string | null;
}

export const EMPTY_DRAFT: Draft = { body: '', attachmentKey: null };

const savedDraft = deviceValue('chat-draft', EMPTY_DRAFT);

/** What she has not sent yet. It is still there after leaving the screen or closing the app. */
export function useDraft(): [Draft, (changes: Partial<Draft>) => void] {
  const { device } = useStore();
  // The text box cannot wait for the disk, so the screen has a copy of its own.
  const [draft, setDraft] = useState(() => device.get(savedDraft));
  const latest = useRef(draft);

  const change = (changes: Partial<Draft>): void => {
    latest.current = { ...latest.current, ...changes };
    setDraft(latest.current);
    void device.set(savedDraft, latest.current);
  };
  return [draft, change];
}
