import { defineText } from '@childminder/core/language';

export const shellText = defineText({
  nl: {
    unread: 'nieuw bericht',
    crashTitle: 'Er ging iets mis',
    crashHeading: 'Dit scherm kon niet worden getoond',
    crashText: 'Wat je al had opgeslagen is veilig.',
    tryAgain: 'Opnieuw proberen',
  },
  en: {
    unread: 'new message',
    crashTitle: 'Something went wrong',
    crashHeading: 'This screen could not be shown',
    crashText: 'What you had saved is safe.',
    tryAgain: 'Try again',
  },
});
