import { defineText } from '@childminder/core/language';

export const CONFIRMATION_WORD = 'DELETE';

export const accountText = defineText({
  nl: {
    offline: 'Hiervoor heb je verbinding nodig. Controleer je internet en probeer het opnieuw.',
    retry: 'Opnieuw proberen',
    security: 'Apparaten en beveiliging',
    devices: {
      title: 'Hier ben je ingelogd',
      note: 'Herken je een apparaat niet, of ben je het kwijt? Log het dan uit.',
      loading: 'Je apparaten worden opgehaald…',
      unknown: 'Onbekend apparaat',
      current: 'Dit apparaat',
      lastUsed: (day: string): string => `Laatst gebruikt op ${day}`,
      signOut: 'Uitloggen',
      signOutOf: (name: string): string => `${name} uitloggen`,
      signOutText: 'Dat apparaat kan dan niet meer bij je account, tot je er opnieuw inlogt met een code.',
      signedOut: (name: string): string => `${name} is uitgelogd`,
    },
    lock: {
      setting: 'App vergrendelen',
      hint: 'Vraagt om je vingerafdruk, gezicht of toegangscode als je de app opent of langer dan een minuut weg was.',
      needsScreenLock: 'Stel eerst een toegangscode in bij de instellingen van je telefoon.',
      prompt: 'Ontgrendel je administratie',
      cancel: 'Annuleren',
      locked: 'Je administratie is vergrendeld',
      unlock: 'Ontgrendelen',
    },
    deletion: {
      title: 'Account verwijderen',
      keepTitle: '1. Bewaar eerst je administratie',
      deleteTitle: '2. Verwijder je account',
      warning:
        'Je uren, boekingen, bonnen en chat verdwijnen van onze server en van al je apparaten. Dit kan niet ongedaan worden gemaakt.',
      field: `Typ ${CONFIRMATION_WORD} om te bevestigen`,
      wordMissing: `Typ het woord ${CONFIRMATION_WORD}.`,
      submit: 'Verwijder alles definitief',
      failed: 'Het verwijderen is niet afgerond. Probeer het straks opnieuw.',
    },
  },
  en: {
    offline: 'You need a connection for this. Check your internet and try again.',
    retry: 'Try again',
    security: 'Devices and security',
    devices: {
      title: 'Where you are signed in',
      note: 'Sign out any device that you do not recognise or have lost.',
      loading: 'Fetching your devices…',
      unknown: 'Unknown device',
      current: 'This device',
      lastUsed: (day) => `Last used on ${day}`,
      signOut: 'Sign out',
      signOutOf: (name) => `Sign out ${name}`,
      signOutText: 'That device can no longer reach your account until you sign in there with a new code.',
      signedOut: (name) => `${name} is signed out`,
    },
    lock: {
      setting: 'Lock the app',
      hint: 'Asks for your fingerprint, face or passcode when you open the app or were away for over a minute.',
      needsScreenLock: 'First set a passcode in your phone’s settings.',
      prompt: 'Unlock your records',
      cancel: 'Cancel',
      locked: 'Your records are locked',
      unlock: 'Unlock',
    },
    deletion: {
      title: 'Delete account',
      keepTitle: '1. Save your records first',
      deleteTitle: '2. Delete your account',
      warning:
        'Your hours, bookings, receipts and chat disappear from our server and from all your devices. This cannot be undone.',
      field: `Type ${CONFIRMATION_WORD} to confirm`,
      wordMissing: `Type the word ${CONFIRMATION_WORD}.`,
      submit: 'Delete everything for good',
      failed: 'The deletion was not completed. Try again later.',
    },
  },
});
