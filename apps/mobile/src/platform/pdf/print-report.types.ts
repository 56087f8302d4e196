import type { Report } from '@childminder/core/report-layout';

/** Lays a report out on A4 pages, and gives the bytes of the PDF. */
export type PrintReport = (report: Report) => Promise<Uint8Array>;
