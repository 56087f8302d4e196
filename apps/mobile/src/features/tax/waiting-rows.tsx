import { monthNumberOf, yearOf } from '@childminder/core/dates';
import { roundToEuros } from '@childminder/core/tax';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { useViewYear } from '@/features/settings/year-switch';
import { Row, useFormat, useGo, useText, useToday } from '@/ui';
import { taxText } from './text';
import { useYearReport } from './use-year-report';

function ShortfallRow({ year }: { readonly year: number }): ReactNode {
  const t = useText(taxText).reserve;
  const format = useFormat();
  const go = useGo();
  const viewYear = useViewYear();
  const { recommendedCents } = useYearReport(year).reserve;
  if (roundToEuros(recommendedCents) <= 0) return null;

  const open = async (): Promise<void> => {
    await viewYear(year);
    go.to('Tax');
  };
  return (
    <Row icon={PiggyBank} title={t.shortfall(format.wholeEuros(recommendedCents), year)} onPress={open} />
  );
}

/** A new year starts at nothing to set aside, just as December's income adds to the tax of the old one. */
export function TaxWaitingRows(): ReactNode {
  const today = useToday();
  const isNewYearInView = useYear() === yearOf(today);
  return isNewYearInView && monthNumberOf(today) === 1 && <ShortfallRow year={yearOf(today) - 1} />;
}
