import { sumBy } from '../amounts';
import {
  capitalize,
  type Day,
  formatDay,
  formatDuration,
  formatMonth,
  formatShortDay,
  monthOf,
} from '../dates';
import { formatTimeSpan } from '../hours';
import { defineText, type Language } from '../language';
import { groupBy } from '../lists';
import type { WorkActivity } from '../records';
import { facts, figureColumn, fileNameOf, note, type Report, table } from '../report-layout';
import { CRITERION_MINUTES, type HoursCriterion } from './progress';
import type { WorkDay } from './work-log';

export const activityText = defineText<Record<WorkActivity, string>>({
  nl: {
    preparation: 'Voorbereiding',
    cleaning: 'Schoonmaken',
    shopping: 'Boodschappen',
    bookkeeping: 'Administratie',
    course: 'Cursus',
    intake: 'Oudergesprek',
  },
  en: {
    preparation: 'Preparation',
    cleaning: 'Cleaning',
    shopping: 'Shopping',
    bookkeeping: 'Bookkeeping',
    course: 'Course',
    intake: 'Talk with parents',
  },
});

const text = defineText({
  nl: {
    title: 'Urenregistratie',
    date: 'Datum',
    what: 'Werkzaamheden',
    care: 'Opvang',
    other: 'Ander werk',
    total: 'Totaal',
    needed: 'Urencriterium',
    madeOn: 'Gemaakt op',
    method:
      'Dit zijn eigen klokuren. Kinderen die tegelijk aanwezig waren tellen één keer. Betaalde uren zonder opvang, zoals bij ziekte of vakantie, tellen niet mee.',
  },
  en: {
    title: 'Log of hours worked',
    date: 'Date',
    what: 'Work',
    care: 'Childcare',
    other: 'Other work',
    total: 'Total',
    needed: 'Hours criterion',
    madeOn: 'Made on',
    method:
      'These are the childminder’s own clock hours. Children who were present together count once. Paid hours without care, such as sick days and holidays, do not count.',
  },
});

interface LogOptions {
  readonly year: number;
  readonly today: Day;
  readonly name: string;
  readonly language: Language;
}

function describeDay({ careSpans, otherWork }: WorkDay, language: Language): string {
  const care = careSpans.map((span) => `${text[language].care} ${formatTimeSpan(span)}`);
  const other = otherWork.map(
    (work) => activityText[language][work.activity] + (work.note ? ` (${work.note})` : ''),
  );
  return [...care, ...other].join(', ');
}

function durations(days: readonly WorkDay[], language: Language): string[] {
  const care = sumBy(days, (day) => day.careMinutes);
  const other = sumBy(days, (day) => day.otherMinutes);
  return [care, other, care + other].map((minutes) => (minutes > 0 ? formatDuration(minutes, language) : ''));
}

/** Her proof for the tax office: the totals, and then every working day. */
export function workLogReport(progress: HoursCriterion, { year, today, name, language }: LogOptions): Report {
  const t = text[language];
  const figures = [t.care, t.other, t.total].map((title) => figureColumn(title, 14));
  const months = [...groupBy(progress.log, ({ date }) => monthOf(date))].map(([month, days]) =>
    table({
      heading: capitalize(formatMonth(month, language)),
      columns: [{ title: t.date, widthPct: 12 }, { title: t.what }, ...figures],
      rows: [
        ...days.map((day) => [
          formatShortDay(day.date, language),
          describeDay(day, language),
          ...durations([day], language),
        ]),
        { total: [t.total, '', ...durations(days, language)] },
      ],
    }),
  );
  const summary = facts([
    [t.care, formatDuration(progress.careMinutes, language)],
    [t.other, formatDuration(progress.otherMinutes, language)],
    [t.total, formatDuration(progress.totalMinutes, language)],
    [t.needed, formatDuration(CRITERION_MINUTES, language)],
    [t.madeOn, formatDay(today, language)],
  ]);
  const title = `${t.title} ${year}`;
  return {
    language,
    title,
    subtitle: name,
    fileName: fileNameOf([title], 'pdf'),
    blocks: [summary, note(t.method), ...months],
  };
}
