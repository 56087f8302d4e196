import { type Language, pickLanguage } from '@childminder/core/language';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Draft {
  /** Stays the same while the text does, so that trying again cannot send it twice. */
  readonly id: string;
  readonly body: string;
}

interface Session {
  readonly token?: string;
  /** By thread. They outlast an expired token. */
  readonly drafts: Readonly<Record<string, Draft | undefined>>;
}

/** Lasts as long as the tab. */
export const useSession = create<Session>()(
  persist(() => ({ drafts: {} }), {
    name: 'console-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function setDraft(threadId: string, draft: Draft | undefined): void {
  useSession.setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: draft } }));
}

export const usePreferences = create<{ readonly language: Language }>()(
  persist(() => ({ language: pickLanguage(navigator.languages) }), { name: 'console-preferences' }),
);
