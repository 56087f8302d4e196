import * as z from 'zod';
import { sumBy, totalCents } from '../amounts';
import { CARE_CATEGORY_ID } from '../categories';
import { type Month, monthOf } from '../dates';
import { stored, typed } from '../fields';
import type { UnbookedMonth } from '../hours';
import { groupBy, sortedBy } from '../lists';
import { marksOf, marksSoughtBy, partiesResemble, partyKey } from '../money';
import type { AnnualStatement, Books, Income } from '../records';
import { stockOf } from '../stock';
import type { YearReport } from '../year-report';

/** Statements often give whole euros. */
const TOLERANCE_CENTS = 99;

const agree = (cents: number, otherCents: number): boolean => Math.abs(cents - otherCents) <= TOLERANCE_CENTS;

export const annualStatementForm = z
  .object({
    bureau: typed.text(stored.requiredLine),
    amountCents: typed.cents(stored.cents),
    months: z.array(typed.optional(typed.cents(stored.cents))).length(12),
  })
  .transform(({ months, ...statement }) => ({
    ...statement,
    monthsCents: months.some((cents) => cents !== undefined) ? months.map((cents) => cents ?? 0) : undefined,
  }))
  .refine(({ amountCents, monthsCents }) => !monthsCents || agree(sumBy(monthsCents, Number), amountCents), {
    path: ['amountCents'],
    error: 'months-do-not-add-up',
  });

/** A second statement of one bureau would be compared with the same income twice. */
export function repeatsBureau(statement: AnnualStatement, others: readonly AnnualStatement[]): boolean {
  return others.some(
    ({ id, year, bureau }) =>
      id !== statement.id && year === statement.year && partyKey(bureau) === partyKey(statement.bureau),
  );
}

interface StatementMonth {
  readonly month: Month;
  readonly bookedCents: number;
  /** Absent unless she entered the statement's months. */
  readonly statedCents: number | undefined;
  readonly differs: boolean;
}

/** Something that may account for a difference, with the amount that it would account for. */
export interface Lead {
  readonly type: 'unbooked-hours' | 'no-payer' | 'not-received' | 'one-booking';
  readonly cents: number;
  readonly incomes: readonly Income[];
}

export interface StatementCheck {
  readonly statement: AnnualStatement;
  readonly bookedCents: number;
  /** Positive when the bureau states more than her books hold. */
  readonly differenceCents: number;
  readonly agrees: boolean;
  readonly months: readonly StatementMonth[];
  readonly leads: readonly Lead[];
}

export interface StatementChecks {
  readonly checks: readonly StatementCheck[];
  /** Her children's bureaus that paid her and have no statement yet; none while the year is under way. */
  readonly missingBureaus: readonly string[];
}

/** The same spelling wins over a shared word, so each name belongs to one of the candidates at most. */
function closestAmong(candidates: readonly string[]): (name: string | undefined) => string | undefined {
  const bySpelling = groupBy(candidates, partyKey);
  const stock = stockOf(candidates, {
    fits: (key: string, name) => partiesResemble(key, partyKey(name)),
    placesOf: () => [''],
    labelsOf: (name) => marksOf(partyKey(name)),
    labelsSoughtBy: marksSoughtBy,
  });
  return (name) => {
    const key = partyKey(name);
    return key ? (bySpelling.get(key)?.[0] ?? stock.find(key, [''])) : undefined;
  };
}

interface Evidence {
  readonly incomes: readonly Income[];
  readonly withoutPayer: Lead;
  readonly unbookedCents: number;
}

function lead(type: Lead['type'], incomes: readonly Income[]): Lead {
  return { type, cents: totalCents(incomes), incomes };
}

function leadsFor(differenceCents: number, { incomes, withoutPayer, unbookedCents }: Evidence): Lead[] {
  const leads: Lead[] =
    differenceCents > 0
      ? [{ type: 'unbooked-hours', cents: unbookedCents, incomes: [] }, withoutPayer]
      : [
          lead(
            'one-booking',
            incomes.filter(({ amountCents }) => agree(amountCents, -differenceCents)).slice(-1),
          ),
          lead(
            'not-received',
            incomes.filter(({ expected }) => expected),
          ),
        ];
  return leads.filter(({ cents }) => cents > 0);
}

function checkStatement(statement: AnnualStatement, report: YearReport, evidence: Evidence): StatementCheck {
  const bookedCents = totalCents(evidence.incomes);
  const differenceCents = statement.amountCents - bookedCents;
  const agrees = agree(statement.amountCents, bookedCents);
  const byMonth = groupBy(evidence.incomes, ({ date }) => monthOf(date));
  const months = report.months.map(({ month }, index) => {
    const monthCents = totalCents(byMonth.get(month) ?? []);
    const statedCents = statement.monthsCents?.[index];
    return {
      month,
      bookedCents: monthCents,
      statedCents,
      differs: !agree(monthCents, statedCents ?? monthCents),
    };
  });
  return {
    statement,
    bookedCents,
    differenceCents,
    agrees,
    months,
    leads: agrees ? [] : leadsFor(differenceCents, evidence),
  };
}

/** Compares each bureau's jaaropgave with the income that she booked from it. */
export function checkStatements(
  books: Books,
  report: YearReport,
  unbooked: readonly UnbookedMonth[],
): StatementChecks {
  const statements = sortedBy(
    books.annualStatement.filter(({ year }) => year === report.year),
    ({ bureau, id }) => `${bureau.toLowerCase()} ${id}`,
  );
  const statedBureauOf = closestAmong(statements.map(({ bureau }) => bureau));
  const childBureauOf = closestAmong([...new Set(books.child.flatMap(({ bureau }) => bureau ?? []))].sort());
  const bureauOfChild = new Map(books.child.map(({ id, bureau }) => [id, bureau]));
  const byPayer = groupBy(
    report.incomes.map(({ income }) => income),
    (income) => income.counterparty || bureauOfChild.get(income.fromHours?.childId ?? ''),
  );
  const payersByBureau = groupBy(byPayer, ([name]) => statedBureauOf(name));
  const unbookedByBureau = groupBy(unbooked, ({ child }) => statedBureauOf(child.bureau));
  const withoutPayer = lead(
    'no-payer',
    (byPayer.get(undefined) ?? []).filter(({ categoryId }) => categoryId === CARE_CATEGORY_ID),
  );

  const awaited = report.elapsedMonths === 12 ? (payersByBureau.get(undefined) ?? []) : [];

  return {
    checks: statements.map((statement) =>
      checkStatement(statement, report, {
        incomes: (payersByBureau.get(statement.bureau) ?? []).flatMap(([, incomes]) => incomes),
        withoutPayer,
        unbookedCents: totalCents(unbookedByBureau.get(statement.bureau) ?? []),
      }),
    ),
    missingBureaus: [...new Set(awaited.flatMap(([name]) => childBureauOf(name) ?? []))],
  };
}
