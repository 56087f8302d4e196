import { defineText } from '@childminder/core/language';

export const moreText = defineText({
  nl: {
    title: 'Meer',
    sections: {
      year: 'Je jaar',
      records: 'Je administratie',
      settings: 'Instellingen',
      account: 'Hulp en account',
    },
  },
  en: {
    title: 'More',
    sections: { year: 'Your year', records: 'Your books', settings: 'Settings', account: 'Help and account' },
  },
});
