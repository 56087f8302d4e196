import { defineText } from '@childminder/core/language';

export const setupText = defineText({
  nl: {
    welcome: 'Welkom',
    basicsIntro: 'Stap 1 van 2. Alleen je uurtarief is nodig; de rest kan ook later.',
    next: 'Verder',
    taxTitle: 'Je belasting',
    taxIntro:
      'Stap 2 van 2. Hiermee schatten we wat je opzij moet zetten. Twijfel je? Laat alles zo staan; je kunt het later aanpassen.',
    begin: 'Aan de slag',
  },
  en: {
    welcome: 'Welcome',
    basicsIntro: 'Step 1 of 2. Only your hourly rate is needed; the rest can wait.',
    next: 'Continue',
    taxTitle: 'Your tax',
    taxIntro:
      'Step 2 of 2. This lets us estimate what to set aside. Not sure? Leave everything as it is; you can change it later.',
    begin: 'Get started',
  },
});
