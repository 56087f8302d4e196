import { MAX_NOTE_LENGTH } from '@childminder/core/fields';
import { defineText } from '@childminder/core/language';
import { usePreferences } from './session';

const consoleText = defineText({
  nl: {
    title: 'Helpdesk',
    otherLanguage: 'English',
    signOut: 'Uitloggen',
    unreachable: 'De server is niet bereikbaar. Controleer je verbinding.',
    loading: 'Laden…',
    signIn: {
      title: 'Inloggen voor medewerkers',
      email: 'E-mailadres',
      sendCode: 'Stuur mij een code',
      sentTo: (email: string): string => `We hebben een code gestuurd naar ${email}.`,
      code: 'Code',
      submit: 'Inloggen',
      startOver: 'Ander adres of nieuwe code',
    },
    inbox: {
      title: 'Gesprekken',
      search: 'Zoek op e-mailadres',
      waiting: 'Wacht op antwoord',
      answered: 'Beantwoord',
      empty: 'Er zijn nog geen gesprekken. Nieuwe vragen verschijnen hier vanzelf.',
      noMatch: 'Geen gesprek met dit adres.',
      more: 'Toon meer',
      choose: 'Kies een gesprek.',
    },
    thread: {
      back: 'Alle gesprekken',
      messages: 'Berichten',
      senders: { user: 'Gastouder', agent: 'Helpdesk' },
      photo: 'Foto',
      photoFailed: 'De foto laden is niet gelukt. Probeer opnieuw',
      settle: 'Geen antwoord nodig',
      reply: 'Je antwoord',
      send: 'Versturen',
      shortcut: 'Ctrl+Enter verstuurt',
      tooLong: `Gebruik hooguit ${MAX_NOTE_LENGTH} tekens, of stuur twee berichten.`,
    },
  },
  en: {
    title: 'Support',
    otherLanguage: 'Nederlands',
    signOut: 'Sign out',
    unreachable: 'The server cannot be reached. Check your connection.',
    loading: 'Loading…',
    signIn: {
      title: 'Sign in as an agent',
      email: 'E-mail address',
      sendCode: 'Send me a code',
      sentTo: (email) => `We sent a code to ${email}.`,
      code: 'Code',
      submit: 'Sign in',
      startOver: 'Other address or new code',
    },
    inbox: {
      title: 'Threads',
      search: 'Search by e-mail address',
      waiting: 'Waiting for a reply',
      answered: 'Answered',
      empty: 'There are no threads yet. New questions appear here by themselves.',
      noMatch: 'No thread has this address.',
      more: 'Show more',
      choose: 'Choose a thread.',
    },
    thread: {
      back: 'All threads',
      messages: 'Messages',
      senders: { user: 'Childminder', agent: 'Support' },
      photo: 'Photo',
      photoFailed: 'The photo could not be loaded. Try again',
      settle: 'No reply needed',
      reply: 'Your reply',
      send: 'Send',
      shortcut: 'Ctrl+Enter sends',
      tooLong: `Use at most ${MAX_NOTE_LENGTH} characters, or send two messages.`,
    },
  },
});

export function useText(): typeof consoleText.nl {
  return consoleText[usePreferences().language];
}
