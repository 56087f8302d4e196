import { defineText, type Language } from '../language';
import { escapeHtml, type Html, joinHtml } from './html';
import { reportCss } from './report-style';

export interface Report {
  readonly language: Language;
  /** Our own words, never hers: it is repeated at the foot of each page, in a font with few letters. */
  readonly title: string;
  /** Whose report it is. */
  readonly subtitle: string;
  readonly fileName: string;
  readonly blocks: readonly Html[];
}

const text = defineText({
  nl: { page: (page: number, pages: number): string => `Pagina ${page} van ${pages}` },
  en: { page: (page, pages) => `Page ${page} of ${pages}` },
});

export function pageLabel(page: number, pages: number, language: Language): string {
  return text[language].page(page, pages);
}

export function reportBody({ title, subtitle, blocks }: Report): string {
  const opening = `<h1 class="title">${escapeHtml(title)}</h1><p class="subtitle">${escapeHtml(subtitle)}</p>`;
  return opening + joinHtml(blocks).markup;
}

/** The report as a page that needs no other file. */
export function reportPage(report: Report, extraCss = ''): string {
  return [
    `<!DOCTYPE html><html lang="${report.language}"><head><meta charset="utf-8">`,
    `<title>${escapeHtml(report.title)}</title><style>${reportCss()}${extraCss}</style></head>`,
    `<body>${reportBody(report)}</body></html>`,
  ].join('');
}
