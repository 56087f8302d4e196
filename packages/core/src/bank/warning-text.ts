import { defineText, type Language } from '../language';
import type { BankWarning } from './transaction';

const text = defineText({
  nl: {
    'balance-mismatch':
      'De saldo’s in het bestand sluiten niet op elkaar aan. Misschien ontbreken er regels.',
    'not-completed': 'Regels overgeslagen, want de bank heeft ze niet afgerond:',
    'other-currency': 'Regels overgeslagen, want ze zijn niet in euro’s:',
    'repeated-rows': 'Regels één keer geteld, want ze staan in meer dan één bestand:',
    'unknown-files': 'Overgeslagen bestanden of tabbladen zonder transacties:',
  },
  en: {
    'balance-mismatch': 'The balances in the file do not add up. Rows may be missing.',
    'not-completed': 'Rows left out because the bank has not completed them:',
    'other-currency': 'Rows left out because they are not in euros:',
    'repeated-rows': 'Rows counted once although they are in more than one file:',
    'unknown-files': 'Files or sheets left out because they hold no transactions:',
  },
});

export function describeBankWarning(warning: BankWarning, language: Language): string {
  const words = text[language][warning.code];
  return 'count' in warning ? `${words} ${warning.count}.` : words;
}
