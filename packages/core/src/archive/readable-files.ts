import { csvAmount, writeCsv } from '../csv-export';
import { type Day, formatDay, yearOf } from '../dates';
import { defineText, type Language } from '../language';
import { groupBy, sortedBy } from '../lists';
import { statementText } from '../parent-statements';
import type { NumberedReceipt } from '../receipt-book';
import { type AnyRecord, type Books, booksOf, filingDay, type Receipt } from '../records';
import { fileNameOf } from '../report-layout';
import type { ZipEntry } from '../zip';

const text = defineText({
  nl: {
    archive: 'Administratie',
    readMe: 'LEESMIJ.txt',
    receipts: 'Bonnen',
    hours: 'Uren',
    hourHeaders: [
      'Datum',
      'Kind',
      'Van',
      'Tot',
      'Minuten',
      'Uurtarief',
      'Bedrag',
      'Bijzonderheid',
      'Notitie',
    ],
    about: (day: string): string[] => [
      `Dit is je hele administratie uit Childminder Admin, van ${day}. Bewaar hem zeven jaar.`,
      'Elk jaar heeft een map met het jaaroverzicht (PDF), je inkomsten, kosten en uren (CSV, voor Excel) en je bonnen. Het nummer van een bon staat ook in de lijst met transacties.',
      'In records.json staat alles wat je hebt ingevoerd. Kies in een leeg account Meer, Je gegevens, Download terugzetten om verder te gaan waar je was.',
    ],
    missing: 'Deze bonnen konden niet worden opgehaald en ontbreken:',
  },
  en: {
    archive: 'Records',
    readMe: 'README.txt',
    receipts: 'Receipts',
    hours: 'Hours',
    hourHeaders: ['Date', 'Child', 'From', 'Until', 'Minutes', 'Hourly rate', 'Amount', 'Remark', 'Note'],
    about: (day) => [
      `These are all your records from Childminder Admin, as of ${day}. Keep them for seven years.`,
      "Each year has a folder with the annual overview (PDF), your income, costs and hours (CSV, for Excel) and your receipts. A receipt's number is also in the list of transactions.",
      'records.json holds everything that you entered. In an empty account, choose More, Your data, Load a download to carry on where you were.',
    ],
    missing: 'These receipts could not be fetched and are missing:',
  },
});

const EXTENSIONS: Readonly<Record<Receipt['mimeType'], string>> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export function archiveFileName(name: string, today: Day, language: Language): string {
  return fileNameOf([text[language].archive, today, name], 'zip');
}

function daysOf(record: AnyRecord): Day[] {
  if (record.kind === 'invoice') return [record.issuedOn];
  if (record.kind === 'expense') return [record.date, record.asset?.disposal?.date ?? record.date];
  return record.kind !== 'calendarEvent' && 'date' in record ? [record.date] : [];
}

/** The years that get a folder, oldest first, each with its books. */
export function archivedYears(records: readonly AnyRecord[]): { year: number; books: Books }[] {
  const byYear = groupBy(records, (record) => {
    const day = filingDay(record);
    return day === undefined ? undefined : yearOf(day);
  });
  const standing = byYear.get(undefined) ?? [];
  return sortedBy(new Set(records.flatMap(daysOf).map(yearOf)), (year) => year).map((year) => ({
    year,
    books: booksOf([...standing, ...(byYear.get(year) ?? [])]),
  }));
}

/** `2026/Bonnen/B012-2026-03-04-Albert-Heijn.jpg` */
export function receiptPath({ number, receipt, booking }: NumberedReceipt, language: Language): string {
  const name = fileNameOf([number, receipt.date, booking?.counterparty ?? ''], EXTENSIONS[receipt.mimeType]);
  return `${yearOf(receipt.date)}/${text[language].receipts}/${name}`;
}

export function hoursEntry(books: Books, year: number, language: Language): ZipEntry {
  const t = text[language];
  const names = new Map(books.child.map(({ id, name }) => [id, name]));
  const rows = sortedBy(books.hourEntry, ({ date, start, id }) => date + start + id).map((entry) => [
    entry.date,
    names.get(entry.childId) ?? '',
    entry.start,
    entry.end,
    String(entry.minutes),
    csvAmount(entry.rateCents),
    csvAmount(entry.amountCents),
    entry.absence ? statementText[language].absences[entry.absence] : '',
    entry.note ?? '',
  ]);
  return {
    path: `${year}/${fileNameOf([t.hours, year], 'csv')}`,
    content: writeCsv([t.hourHeaders, ...rows]),
  };
}

export function readMeEntry(today: Day, missingPaths: readonly string[], language: Language): ZipEntry {
  const t = text[language];
  const missing = missingPaths.length > 0 ? [[t.missing, ...missingPaths].join('\r\n')] : [];
  return {
    path: t.readMe,
    content: `${[...t.about(formatDay(today, language)), ...missing].join('\r\n\r\n')}\r\n`,
  };
}
