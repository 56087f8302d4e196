import { yearOf } from '@childminder/core/dates';
import { newestFirst } from '@childminder/core/money';
import { receiptLinks } from '@childminder/core/receipts';
import type { Receipt } from '@childminder/core/records';
import { useMemo } from 'react';
import { useKinds, useYear } from '@/data';
import { useToday } from '@/ui';

const KINDS = ['receipt', 'expense', 'income'] as const;

/**
 * Newest first. A new receipt is filed under today whatever the year in view, and in January she still books
 * December's, so this looks at the year in view and at the year that is nearest to it in use.
 */
export function useUnlinkedReceipts(): readonly Receipt[] {
  const today = useToday();
  const yearInView = useYear();
  const isEarlyInYear = today < `${yearOf(today)}-03`;
  const otherYear = yearInView === yearOf(today) && isEarlyInYear ? yearInView - 1 : yearOf(today);
  const [books, otherBooks] = [useKinds(KINDS, yearInView), useKinds(KINDS, otherYear)];

  return useMemo(
    () => [...new Set([books, otherBooks])].flatMap((year) => receiptLinks(year).unlinked).sort(newestFirst),
    [books, otherBooks],
  );
}
