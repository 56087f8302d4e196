import { defineText } from '@childminder/core/language';

export const shellText = defineText({
  nl: {
    crashTitle: 'Er ging iets mis',
    crashHeading: 'Dit scherm kon niet worden getoond',
    crashText: 'Wat je al had opgeslagen is veilig.',
    tryAgain: 'Opnieuw proberen',
  },
  en: {
    crashTitle: 'Something went wrong',
    crashHeading: 'This screen could not be shown',
    crashText: 'What you had saved is safe.',
    tryAgain: 'Try again',
  },
});
