import { auditFile } from '../audit-file';
import type { Language } from '../language';
import { overviewReport, overviewText } from '../overview-report';
import { type NumberedReceipt, numberReceipts } from '../receipt-book';
import type { Books, Profile } from '../records';
import { fileNameOf, type Report } from '../report-layout';
import type { YearReport } from '../year-report';
import { transactionsCsv } from './transactions-csv';

export interface YearFilesInput {
  readonly report: YearReport;
  readonly books: Books;
  readonly profile: Profile;
  readonly language: Language;
  readonly appVersion: string;
}

interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string;
}

/** A year's files before any PDF is printed. All come from one report and one numbering of the receipts. */
export interface YearFiles {
  readonly overview: Report;
  readonly receipts: readonly NumberedReceipt[];
  /** Writes the transactions and, once her tax number is known, the audit file, which cannot do without. */
  readonly textFiles: () => Iterable<TextFile>;
  readonly zipName: string;
}

export function yearFiles({ report, books, profile, language, appVersion }: YearFilesInput): YearFiles {
  const t = overviewText[language];
  const { displayName: name, taxNumber, chamberOfCommerceNumber } = profile;
  const { receipts, numbersOf } = numberReceipts(books, report.year);
  const named = (word: string, extension: string): string => fileNameOf([word, report.year, name], extension);

  function* textFiles(): Generator<TextFile> {
    const csv = transactionsCsv(report, numbersOf, language);
    yield { name: named(t.transactionsFile, 'csv'), mimeType: 'text/csv', content: csv };
    if (!taxNumber) return;
    const xaf = auditFile({
      report,
      name,
      taxNumber,
      chamberOfCommerceNumber,
      appVersion,
      receiptNumbersOf: numbersOf,
    });
    yield { name: named(t.auditFile, 'xaf'), mimeType: 'application/xml', content: xaf };
  }
  return {
    overview: overviewReport(report, profile, language),
    receipts,
    textFiles,
    zipName: named(t.packageFile, 'zip'),
  };
}
