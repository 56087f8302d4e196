import { formatCents } from '../amounts';
import { formatDay, formatDayHeading, formatDuration, formatMonth } from '../dates';
import { careMinutes, formatTimeSpan } from '../hours';
import { defineText, type Language } from '../language';
import type { Absence, Profile } from '../records';
import { facts, figureColumn, fileNameOf, type Html, type Report, table } from '../report-layout';
import { billTable } from './bill-table';
import type { Statement } from './statement';

export const statementText = defineText({
  nl: {
    title: (month: string): string => `Urenoverzicht ${month}`,
    child: 'Kind',
    birthDate: 'Geboortedatum',
    parent: 'Ouder',
    bureau: 'Gastouderbureau',
    placementNo: 'Plaatsingsnummer',
    bill: 'Deze maand',
    days: 'Per dag',
    date: 'Datum',
    time: 'Tijd',
    remark: 'Bijzonderheid',
    hours: 'Uren',
    amount: 'Bedrag',
    careGiven: 'Gegeven opvang',
    absences: { sick: 'Ziek', absent: 'Afwezig', 'own-holiday': 'Gastouder vrij' } satisfies Record<
      Absence,
      string
    >,
  },
  en: {
    title: (month) => `Statement of hours ${month}`,
    child: 'Child',
    birthDate: 'Date of birth',
    parent: 'Parent',
    bureau: 'Agency',
    placementNo: 'Placement number',
    bill: 'This month',
    days: 'By day',
    date: 'Date',
    time: 'Time',
    remark: 'Remark',
    hours: 'Hours',
    amount: 'Amount',
    careGiven: 'Care given',
    absences: { sick: 'Sick', absent: 'Absent', 'own-holiday': 'Childminder off' },
  },
});

// Her notes on an entry are for herself, so they stay out.
function daysTable({ entries }: Statement, language: Language): Html {
  const t = statementText[language];
  const rows = entries.map((entry) => [
    formatDayHeading(entry.date, language),
    formatTimeSpan(entry),
    entry.absence ? t.absences[entry.absence] : '',
    formatDuration(entry.minutes, language),
    entry.amountCents > 0 ? formatCents(entry.amountCents, language) : '',
  ]);
  const total = [t.careGiven, '', '', formatDuration(careMinutes(entries), language)];
  return table({
    heading: t.days,
    columns: [
      { title: t.date },
      { title: t.time, widthPct: 16 },
      { title: t.remark, widthPct: 20 },
      figureColumn(t.hours, 16),
      figureColumn(t.amount, 16),
    ],
    rows: rows.length > 0 ? [...rows, { total }] : [],
  });
}

/** For the parents or the bureau. */
export function statementReport(statement: Statement, profile: Profile, language: Language): Report {
  const { child, month, lines } = statement;
  const t = statementText[language];
  const title = t.title(formatMonth(month, language));
  return {
    language,
    title,
    subtitle: profile.displayName,
    fileName: fileNameOf([title, child.name], 'pdf'),
    blocks: [
      facts([
        [t.child, child.name],
        [t.birthDate, formatDay(child.birthDate, language)],
        [t.parent, child.parentName],
        [t.bureau, child.bureau],
        [t.placementNo, child.placementNo],
      ]),
      ...billTable(t.bill, lines, language),
      daysTable(statement, language),
    ],
  };
}
