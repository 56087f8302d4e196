import { defineText, type Language } from '@childminder/core/language';
import type { Mail } from '../mail/mailer';
import { CODE_LIFETIME_MINUTES } from './codes';

const TEXT = defineText({
  nl: {
    subject: (code: string): string => `${code} is je inlogcode voor Childminder Admin`,
    paragraphs: (code: string): string[] => [
      `Je inlogcode is ${code}`,
      `Vul de code in de app in. Hij is ${CODE_LIFETIME_MINUTES} minuten geldig en werkt 1 keer.\nGeef hem aan niemand door. Wij vragen er nooit om.`,
      'Heb je geen code aangevraagd? Dan hoef je niets te doen.',
    ],
  },
  en: {
    subject: (code) => `${code} is your sign-in code for Childminder Admin`,
    paragraphs: (code) => [
      `Your sign-in code is ${code}`,
      `Enter the code in the app. It is valid for ${CODE_LIFETIME_MINUTES} minutes and works once.\nDo not give it to anyone. We never ask for it.`,
      'Did you not ask for a code? Then you need not do anything.',
    ],
  },
});

export function codeMail(to: string, code: string, language: Language): Mail {
  const { subject, paragraphs } = TEXT[language];
  return { to, subject: subject(code), text: `${paragraphs(code).join('\n\n')}\n` };
}
