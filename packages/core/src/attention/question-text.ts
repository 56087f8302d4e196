import { defineText } from '../language';

export const questionText = defineText({
  nl: {
    explanations: {
      'both-changed': 'Dit is op twee plekken anders ingevuld. Welke versie klopt?',
      'changed-and-deleted':
        'Dit is op de ene plek verwijderd en op de andere gewijzigd. Wat moet ermee gebeuren?',
      overlap: 'Voor dit kind staan op hetzelfde moment twee keer uren. Welke kloppen? De andere verdwijnen.',
      'booked-twice':
        'Dezelfde uren zijn twee keer als inkomsten geboekt. Ze tellen maar één keer mee. Uren die na je keuze overblijven, kun je opnieuw boeken.',
      'hours-moved':
        'Uren in deze inkomsten zijn op een andere plek naar een ander jaar verplaatst. Je boekt ze in dat jaar, dus hier tellen ze niet meer mee.',
      'hours-deleted':
        'Uren in deze inkomsten zijn op een andere plek verwijderd. Tot je kiest, telt het hele bedrag mee.',
      'child-deleted':
        'Er staan uren voor een kind dat op een andere plek is verwijderd. Zo kun je ze niet als inkomsten boeken.',
      refused: 'De server kon dit niet opslaan, dus het staat alleen op dit apparaat.',
    },
    refusals: {
      'account-full': 'Je account is vol.',
      'record-too-large': 'Het is te groot.',
    },
    checkField: (label: string) => `Pas het aan bij “${label}”, of neem het terug.`,
    counts: 'Telt nu mee',
    other: 'Andere versie',
    deleted: 'Verwijderd',
    changed: 'Gewijzigd',
    onDevice: 'Op dit apparaat',
    onServer: 'Op de server',
    notThere: 'Staat er niet',
    withoutIt: 'Zonder deze inkomsten',
    withoutHours: 'Zonder die uren',
    restoreHours: 'Uren terugzetten',
    asBooked: 'Zoals geboekt',
    bothDays: 'Er was op beide dagen opvang',
    locked: 'Al als inkomsten geboekt',
    childComes: 'De uren kloppen',
    childStopped: 'Het kind komt niet',
    restoreChild: 'Kind terugzetten',
    removeHours: 'Alle uren van dit kind verwijderen',
    keep: 'Deze houden',
    keepDeleted: 'Verwijderd laten',
    restore: 'Terugzetten',
    takeBack: 'Mijn wijziging terugnemen',
    remove: 'Verwijderen',
  },
  en: {
    explanations: {
      'both-changed': 'This was filled in differently in two places. Which version is right?',
      'changed-and-deleted': 'This was deleted in one place and changed in another. What do you want to do?',
      overlap: 'This child has two entries at the same time. Which is right? The other one is removed.',
      'booked-twice':
        'The same hours were booked as income twice. They count only once. Hours that are left after your choice can be booked again.',
      'hours-moved':
        'Hours in this income were moved to another year in another place. You book them in that year, so they no longer count here.',
      'hours-deleted':
        'Hours in this income were deleted in another place. Until you choose, the whole amount counts.',
      'child-deleted':
        'There are hours for a child that was deleted in another place. Until it is back, they cannot be booked as income.',
      refused: 'The server could not store this, so it is only on this device.',
    },
    refusals: {
      'account-full': 'Your account is full.',
      'record-too-large': 'It is too large.',
    },
    checkField: (label: string) => `Change its “${label}”, or take it back.`,
    counts: 'Counts now',
    other: 'Other version',
    deleted: 'Deleted',
    changed: 'Changed',
    onDevice: 'On this device',
    onServer: 'On the server',
    notThere: 'Not there',
    withoutIt: 'Without this income',
    withoutHours: 'Without those hours',
    restoreHours: 'Put the hours back',
    asBooked: 'As booked',
    bothDays: 'There was care on both days',
    locked: 'Already booked as income',
    childComes: 'The hours are right',
    childStopped: 'The child does not come',
    restoreChild: 'Put the child back',
    removeHours: 'Delete all hours of this child',
    keep: 'Keep this one',
    keepDeleted: 'Leave it deleted',
    restore: 'Put it back',
    takeBack: 'Take back my change',
    remove: 'Delete',
  },
});
