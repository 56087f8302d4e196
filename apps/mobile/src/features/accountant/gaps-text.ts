import { formatShortDay } from '@childminder/core/dates';
import type { Language } from '@childminder/core/language';
import type { NumberedReceipt } from '@childminder/core/receipt-book';
import { accountantText } from './text';

const MAX_NAMED = 5;

/** Names the first few. The receipt book's first page lists them all. */
export function gapsText(gaps: readonly NumberedReceipt[], language: Language): string {
  const t = accountantText[language];
  const named = gaps.slice(0, MAX_NAMED).map(({ number, receipt, booking }) => {
    const details = [formatShortDay(receipt.date, language), booking?.counterparty].filter(Boolean);
    return `${number} (${details.join(', ')})`;
  });
  const rest = gaps.length > MAX_NAMED ? ` ${t.andMore(gaps.length - MAX_NAMED)}` : '';
  return t.gaps(gaps.length, named.join(', ') + rest);
}
