import { type Checklist, closingChecklist } from '@childminder/core/year-closing';
import { useMemo } from 'react';
import { useBooks } from '@/data';
import { useYearReport } from '@/features/tax/use-year-report';

export function useChecklist(year: number): Checklist {
  const books = useBooks(year);
  const report = useYearReport(year);
  return useMemo(() => closingChecklist(books, report), [books, report]);
}
