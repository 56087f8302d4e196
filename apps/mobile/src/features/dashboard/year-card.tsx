import { dayAt, yearOf } from '@childminder/core/dates';
import type { ReactNode } from 'react';
import { useProfile, useRecords, useYear } from '@/data';
import { useYearReport } from '@/features/tax/use-year-report';
import { AddRow, Row, Section, useFormat, useGo, useText } from '@/ui';
import { dashboardText } from './text';

export function YearCard(): ReactNode {
  const t = useText(dashboardText);
  const format = useFormat();
  const go = useGo();
  const year = useYear();
  const hasChildren = useRecords('child').length > 0;
  const { totals, isEmpty } = useYearReport(year);
  // Every January starts at zero, but only in her first year is anything her first.
  const isStarting = yearOf(dayAt(Date.parse(useProfile().createdAt))) >= year || isEmpty;

  return (
    <Section title={t.yearTitle(year)}>
      <Row title={t.hours} value={format.duration(totals.careMinutes)} onPress={() => go.to('Hours')} />
      {!hasChildren && <AddRow label={t.firstChild} onPress={() => go.to('ChildForm')} />}
      {isStarting && hasChildren && totals.careMinutes === 0 && (
        <AddRow label={t.firstHours} onPress={() => go.to('HourForm')} />
      )}
      <Row
        title={t.income}
        value={format.cents(totals.incomeCents)}
        onPress={() => go.to('Money', { side: 'income' })}
      />
      {isStarting && totals.incomeCents === 0 && (
        <AddRow label={t.firstIncome} onPress={() => go.to('IncomeForm')} />
      )}
      <Row
        title={t.expenses}
        value={format.cents(totals.spentCents)}
        subtitle={
          totals.costsCents === totals.spentCents ? undefined : t.deductible(format.cents(totals.costsCents))
        }
        onPress={() => go.to('Money', { side: 'expense' })}
      />
      {isStarting && totals.spentCents === 0 && (
        <AddRow label={t.firstExpense} onPress={() => go.to('ExpenseForm')} />
      )}
      <Row
        title={t.kilometres}
        value={format.km(totals.km)}
        subtitle={totals.km > 0 ? t.mileageDeduction(format.cents(totals.mileageCents)) : undefined}
        onPress={() => go.to('Mileage')}
      />
      {isStarting && totals.km === 0 && <AddRow label={t.firstTrip} onPress={() => go.to('TripForm')} />}
      {totals.assetsCents !== 0 && (
        <Row
          title={t.assets}
          subtitle={t.wholeYear}
          value={format.cents(totals.assetsCents)}
          onPress={() => go.to('Assets')}
        />
      )}
      <Row strong title={t.profit} value={format.cents(totals.profitCents)} onPress={() => go.to('Tax')} />
    </Section>
  );
}
