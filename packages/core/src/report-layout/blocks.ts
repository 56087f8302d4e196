import { sumBy } from '../amounts';
import { escapeHtml, type Html, joinHtml } from './html';

export function paragraph(text: string): Html {
  return { markup: `<p class="paragraph">${escapeHtml(text)}</p>` };
}

/** Small print. */
export function note(text: string): Html {
  return { markup: `<p class="note">${escapeHtml(text)}</p>` };
}

export function onNewPage(blocks: readonly Html[]): Html {
  return { markup: `<div class="new-page">${joinHtml(blocks).markup}</div>` };
}

export interface Column {
  readonly title?: string;
  /** Columns without a width share what is left. */
  readonly widthPct?: number;
  readonly align?: 'right';
}

/** For amounts and other numbers, which line up at the right. */
export function figureColumn(title: string, widthPct: number): Column {
  return { title, widthPct, align: 'right' };
}

type Cells = readonly string[];

/** Plain cells, a total in bold, or the name of the group of rows below it. */
export type Row = Cells | { readonly total: Cells } | { readonly group: string };

export interface Table {
  readonly heading?: string;
  readonly columns: readonly Column[];
  readonly rows: readonly Row[];
}

/** A table within these limits always fits on one page, so it moves to the next instead of splitting. */
const KEPT_TOGETHER = { rows: 16, characters: 1200 };

function isShort(rows: readonly Row[]): boolean {
  return rows.length <= KEPT_TOGETHER.rows && JSON.stringify(rows).length <= KEPT_TOGETHER.characters;
}

function widthsPct(columns: readonly Column[]): number[] {
  const flexible = columns.filter(({ widthPct }) => widthPct === undefined).length;
  const share = (100 - sumBy(columns, ({ widthPct = 0 }) => widthPct)) / flexible;
  return columns.map(({ widthPct = share }) => widthPct);
}

function rowOf(tag: 'th' | 'td', cells: Cells, columns: readonly Column[], style?: string): string {
  const markup = columns.map(({ align }, index) => {
    const classes = [style, align].filter(Boolean).join(' ');
    return `<${tag} class="${classes}">${escapeHtml(cells[index] ?? '')}</${tag}>`;
  });
  return `<tr>${markup.join('')}</tr>`;
}

function wideRow(tag: 'th' | 'td', text: string, columns: readonly Column[], style: string): string {
  return `<tr><${tag} class="${style}" colspan="${columns.length}">${escapeHtml(text)}</${tag}></tr>`;
}

function bodyRow(row: Row, columns: readonly Column[]): string {
  if ('group' in row) return wideRow('td', row.group, columns, 'group');
  return 'total' in row ? rowOf('td', row.total, columns, 'total') : rowOf('td', row, columns);
}

/** The heading is part of the table's head, so it is never left alone at the foot of a page. */
export function table({ heading, columns, rows }: Table): Html {
  if (rows.length === 0) return { markup: '' };
  const titles = columns.map(({ title = '' }) => title);
  const parts = [
    `<table class="${isShort(rows) ? 'together' : ''}"><colgroup>`,
    ...widthsPct(columns).map((pct) => `<col width="${pct}%">`),
    '</colgroup><thead>',
    heading ? wideRow('th', heading, columns, 'heading') : '',
    titles.some(Boolean) ? rowOf('th', titles, columns, 'column') : '',
    '</thead><tbody>',
    rows.map((row) => bodyRow(row, columns)).join(''),
    '</tbody></table>',
  ];
  return { markup: parts.join('') };
}

/** Labelled values, such as an address. Those without a value are left out. */
export function facts(pairs: readonly (readonly [string, string | undefined])[], heading?: string): Html {
  return table({
    heading,
    columns: [{ widthPct: 30 }, {}],
    rows: pairs.flatMap(([label, value]) => (value ? [[label, value]] : [])),
  });
}
