/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 50 } as const;

export const INK = { text: '#1B2426', quiet: '#566164', accent: '#0B5C66', rule: '#D5D9D8' } as const;

export const CELL_PADDING = { vertical: 3, horizontal: 4 } as const;
export const TABLE_GAP = 16;

export interface TextStyle {
  readonly fontSize?: number;
  readonly bold?: boolean;
  readonly color?: string;
  readonly alignment?: 'right';
  readonly marginBottom?: number;
}

export const BODY_STYLE = { fontSize: 9, color: INK.text } satisfies TextStyle;

/** By class name. The phone gets them as CSS and the web as pdfmake styles. */
export const TEXT_STYLES = {
  title: { fontSize: 22, bold: true, color: INK.accent, marginBottom: 4 },
  subtitle: { fontSize: 11, color: INK.quiet, marginBottom: 20 },
  paragraph: { fontSize: 10, marginBottom: 12 },
  note: { fontSize: 8, color: INK.quiet, marginBottom: 14 },
  heading: { fontSize: 12, bold: true, color: INK.accent },
  column: { fontSize: 8, color: INK.quiet },
  group: { fontSize: 10, bold: true, color: INK.accent },
  total: { bold: true },
  right: { alignment: 'right' },
} as const satisfies Record<string, TextStyle>;

function declarations(style: TextStyle): string {
  return [
    style.fontSize && `font-size:${style.fontSize}pt`,
    style.bold && 'font-weight:600',
    style.color && `color:${style.color}`,
    style.alignment && `text-align:${style.alignment}`,
    style.marginBottom && `margin-bottom:${style.marginBottom}pt`,
  ]
    .filter(Boolean)
    .join(';');
}

export function reportCss(): string {
  return [
    '*{margin:0;box-sizing:border-box}',
    `body{font-family:-apple-system,Roboto,sans-serif;-webkit-text-size-adjust:none;${declarations(BODY_STYLE)}}`,
    `table{width:100%;table-layout:fixed;border-collapse:collapse;margin-bottom:${TABLE_GAP}pt}`,
    `th,td{padding:${CELL_PADDING.vertical}pt ${CELL_PADDING.horizontal}pt;border-bottom:0.5pt solid ${INK.rule}}`,
    'th,td{text-align:left;vertical-align:top;font-weight:400;overflow-wrap:anywhere;font-variant-numeric:tabular-nums}',
    'th:first-child,td:first-child{padding-left:0}th:last-child,td:last-child{padding-right:0}',
    `th.heading{border-bottom:1pt solid ${INK.accent}}`,
    'tr,.together{break-inside:avoid}.new-page{break-before:page}',
    ...Object.entries(TEXT_STYLES).map(([name, style]) => `.${name}{${declarations(style)}}`),
  ].join('');
}
