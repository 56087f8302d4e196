import { counted, defineText } from '@childminder/core/language';

export const attentionText = defineText({
  nl: {
    title: 'Aandacht nodig',
    quietTitle: 'Synchronisatie',
    status: { saved: 'Alles is opgeslagen', waiting: 'Wacht op versturen', attention: 'Aandacht nodig' },
    explanations: {
      saved: 'Je administratie staat op dit apparaat en op de server.',
      waiting: 'Je werk staat op dit apparaat. Het gaat vanzelf naar de server zodra die bereikbaar is.',
    },
    waitingRow: (count: number) => `${counted(count, 'punt', 'punten')} om na te kijken`,
    deviceFull: 'Je apparaat is vol, dus bijwerken lukt niet. Maak ruimte vrij. Er gaat niets verloren.',
    recordsTooNew:
      'Werk de app bij. Op een ander apparaat is iets ingevuld dat deze versie niet kent, dus de bedragen hier lopen achter. Er gaat niets verloren.',
    deviceFailed: 'Bijwerken op dit apparaat is niet gelukt. Sluit de app en open hem opnieuw.',
    refusedJobs: 'Een bon of bericht kon niet worden verstuurd. Bij Bonnen of in de chat zie je waarom.',
    retry: 'Nu proberen',
    stillUnsent: 'Nog niet alles is verstuurd. De app blijft het proberen.',
    settled: 'Je keuze is opgeslagen',
    more: (count: number) => `Hierna nog ${count}.`,
  },
  en: {
    title: 'Needs attention',
    quietTitle: 'Sync',
    status: { saved: 'Everything is saved', waiting: 'Waiting to be sent', attention: 'Needs attention' },
    explanations: {
      saved: 'Your books are on this device and on the server.',
      waiting: 'Your work is on this device. It goes to the server by itself once that can be reached.',
    },
    waitingRow: (count: number) => `${counted(count, 'item', 'items')} to check`,
    deviceFull: 'Your device is full, so it cannot be brought up to date. Free some space. Nothing is lost.',
    recordsTooNew:
      'Update the app. Something that this version does not know was entered on another device, so the amounts here are behind. Nothing is lost.',
    deviceFailed: 'This device could not be brought up to date. Close the app and open it again.',
    refusedJobs: 'A receipt or message could not be sent. Receipts or the chat shows why.',
    retry: 'Try now',
    stillUnsent: 'Not everything has been sent yet. The app keeps trying.',
    settled: 'Your choice is saved',
    more: (count: number) => `${count} more after this.`,
  },
});
