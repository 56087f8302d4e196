import { type YearFiles, yearFiles } from '@childminder/core/accountant-package';
import { sumBy } from '@childminder/core/amounts';
import {
  archivedYears,
  archiveFileName,
  hoursEntry,
  MAX_ARCHIVE_RECEIPT_BYTES,
  readMeEntry,
  receiptPath,
  recordsEntry,
} from '@childminder/core/archive';
import type { Day } from '@childminder/core/dates';
import type { Language } from '@childminder/core/language';
import { yearInvoicesReport } from '@childminder/core/parent-statements';
import type { AnyRecord, Books, Profile } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { type TaxTable, tableFor } from '@childminder/core/tax';
import { yearReport } from '@childminder/core/year-report';
import { writeZip, type ZipEntry } from '@childminder/core/zip';
import { APP_VERSION } from '../app-version';
import { pause } from '../pause';
import { pdfs } from '../pdf/pdfs';
import { shareFile } from '../share';
import type { Handover } from '../share.types';
import type { ReceiptSource } from './gather-receipts';

interface ArchiveOrder extends ReceiptSource {
  readonly records: readonly AnyRecord[];
  readonly profile: Profile;
  readonly fetchedTables: readonly TaxTable[];
  readonly today: Day;
  readonly language: Language;
}

/** A year's reports take about as long as this many receipts. */
const STEPS_PER_YEAR = 30;

function filesOf(year: number, books: Books, order: ArchiveOrder): YearFiles {
  const { profile, fetchedTables, today, language } = order;
  const report = yearReport({ books, year, table: tableFor(year, fetchedTables), today });
  return yearFiles({ report, books, profile, language, appVersion: APP_VERSION });
}

async function* reportEntries(year: number, books: Books, files: YearFiles): AsyncGenerator<ZipEntry> {
  const { overview, textFiles } = files;
  for (const report of [overview, yearInvoicesReport(books.invoice, year, overview.language)]) {
    if (report) yield { path: `${year}/${report.fileName}`, content: await pdfs.reportPdf(report) };
  }
  for (const { name, content } of textFiles()) {
    await pause();
    yield { path: `${year}/${name}`, content };
  }
  await pause();
  yield hoursEntry(books, year, overview.language);
}

async function* archiveEntries(order: ArchiveOrder, missingPaths: string[]): AsyncGenerator<ZipEntry> {
  const { records, today, language, readFile, onProgress } = order;
  const years = archivedYears(records);
  const steps = sumBy(years, ({ books }) => STEPS_PER_YEAR + books.receipt.length);
  const paths: Record<string, string> = {};
  let done = 0;
  for (const { year, books } of years) {
    await pause();
    const files = filesOf(year, books, order);
    yield* reportEntries(year, books, files);
    done += STEPS_PER_YEAR;
    for (const numbered of files.receipts) {
      onProgress(done++ / steps);
      const path = receiptPath(numbered, language);
      const content = await readFile(numbered.receipt);
      paths[numbered.receipt.id] = path;
      if (content) yield { path, content };
      else missingPaths.push(path);
    }
    onProgress(done / steps);
  }
  yield recordsEntry(records, paths);
  yield readMeEntry(today, missingPaths, language);
  onProgress(1);
}

/** All her years as one ZIP, written a file at a time. */
export async function shareArchive(
  order: ArchiveOrder,
): Promise<Result<{ handover: Handover; missingCount: number }, 'too-large'>> {
  const { records, profile, today, language } = order;
  const receiptBytes = sumBy(records, (record) => (record.kind === 'receipt' ? record.sizeBytes : 0));
  if (receiptBytes > MAX_ARCHIVE_RECEIPT_BYTES) return refuse('too-large');

  const missingPaths: string[] = [];
  const handover = await shareFile({
    name: archiveFileName(profile.displayName, today, language),
    mimeType: 'application/zip',
    content: writeZip(archiveEntries(order, missingPaths)),
  });
  return accept({ handover, missingCount: missingPaths.length });
}
