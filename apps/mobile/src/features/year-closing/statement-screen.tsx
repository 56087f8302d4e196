import { capitalize, monthName } from '@childminder/core/dates';
import type { Lead, StatementCheck } from '@childminder/core/year-closing';
import { Fragment, type ReactNode } from 'react';
import { useRecord, useYear } from '@/data';
import { Answer, Button, Row, Screen, type ScreenProps, Section, useFormat, useGo, useText } from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { useVerdict } from './statements-section';
import { StatusRow } from './status-row';
import { SuspectBookingRow } from './suspect-booking-row';
import { closingText } from './text';
import { useChecklist } from './use-checklist';

const MAX_BOOKINGS_PER_LEAD = 12;

function Leads({ leads, year }: { readonly leads: readonly Lead[]; readonly year: number }): ReactNode {
  const t = useText(closingText).statements;
  const format = useFormat();
  const go = useGo();
  const bookHours = (): void => go.to('IncomeFromHours', { year: String(year) });
  return (
    <Section title={t.leadsTitle}>
      {leads.map(({ type, cents, incomes }) => (
        <Fragment key={type}>
          <Row
            strong
            title={t.leads[type]}
            value={format.cents(cents)}
            onPress={type === 'unbooked-hours' ? bookHours : undefined}
          />
          {incomes.slice(-MAX_BOOKINGS_PER_LEAD).map((income) => (
            <SuspectBookingRow key={income.id} booking={income} />
          ))}
        </Fragment>
      ))}
    </Section>
  );
}

function Months({ check: { months, agrees, statement } }: { readonly check: StatementCheck }): ReactNode {
  const t = useText(closingText).statements;
  const { cents, language } = useFormat();
  return (
    <Section title={t.perMonth} note={agrees || statement.monthsCents ? undefined : t.perMonthNote}>
      {months.map(({ month, bookedCents, statedCents, differs }) => {
        const row = { title: capitalize(monthName(month, language)), value: cents(bookedCents) };
        return statedCents === undefined ? (
          <Row key={month} {...row} />
        ) : (
          <StatusRow
            key={month}
            {...row}
            isFine={!differs}
            subtitle={differs ? t.statedMonth(cents(statedCents)) : undefined}
          />
        );
      })}
    </Section>
  );
}

/** Whether her books agree with one bureau's jaaropgave, and where not. */
export function StatementScreen({ route }: ScreenProps<'AnnualStatement'>): ReactNode {
  const t = useText(closingText).statements;
  const { cents } = useFormat();
  const verdictOn = useVerdict();
  const go = useGo();
  const yearInView = useYear();
  const statement = useRecord('annualStatement', route.params?.id);
  const { checks } = useChecklist(statement?.year ?? yearInView).statements;
  const check = checks.find((other) => other.statement.id === statement?.id);
  if (!check) return <GoneScreen title={t.one} />;

  const { id, bureau, year, amountCents } = check.statement;
  return (
    <Screen
      title={`${t.one} ${year}`}
      footer={<Button look="secondary" label={t.edit} onPress={() => go.to('AnnualStatementForm', { id })} />}
    >
      <Answer
        label={t.difference(bureau)}
        value={cents(Math.abs(check.differenceCents))}
        lines={[verdictOn(check)]}
      />
      <Section>
        <Row title={t.stated} value={cents(amountCents)} />
        <Row title={t.booked} value={cents(check.bookedCents)} />
      </Section>
      {check.leads.length > 0 && <Leads leads={check.leads} year={year} />}
      <Months check={check} />
    </Screen>
  );
}
