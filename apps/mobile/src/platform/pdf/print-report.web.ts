import {
  BODY_STYLE,
  CELL_PADDING,
  INK,
  PAGE,
  reportPage,
  TABLE_GAP,
  TEXT_STYLES,
} from '@childminder/core/report-layout';
import htmlToPdfmake from 'html-to-pdfmake';
import { DOMParser } from 'linkedom/worker';
import pdfmake from 'pdfmake/build/pdfmake';
import roboto from 'pdfmake/build/vfs_fonts';
import type { Content, ContentTable, CustomTableLayout } from 'pdfmake/interfaces';
import type { PrintReport } from './print-report.types';

const ruled: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: () => INK.rule,
  vLineWidth: () => 0,
  paddingTop: () => CELL_PADDING.vertical,
  paddingBottom: () => CELL_PADDING.vertical,
  paddingLeft: (column) => (column === 0 ? 0 : CELL_PADDING.horizontal),
  paddingRight: (column, { table }) => (column + 1 === table.body[0]?.length ? 0 : CELL_PADDING.horizontal),
};

pdfmake.addVirtualFileSystem(roboto);
pdfmake.addTableLayouts({
  ruled,
  headed: { ...ruled, hLineColor: (line) => (line === 1 ? INK.accent : INK.rule) },
});

function withTableLayout(element: Element, node: ContentTable): ContentTable {
  return {
    ...node,
    layout: element.querySelector('.heading') ? 'headed' : 'ruled',
    unbreakable: element.classList.contains('together'),
    marginBottom: TABLE_GAP,
    table: {
      body: node.table.body,
      widths: Array.from(element.querySelectorAll('col'), (column) => column.getAttribute('width') ?? '*'),
      headerRows: element.querySelectorAll('thead tr').length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
    },
  };
}

/** What the phone's style sheet says about tables and page breaks, in pdfmake's terms. */
function customTag({ element, ret: node }: { element: Element; ret: Content & object }): Content {
  if (element.tagName === 'TABLE') return withTableLayout(element, node as ContentTable);
  return element.classList.contains('new-page') ? ({ ...node, pageBreak: 'before' } as Content) : node;
}

const OPTIONS = {
  // This runs in a worker, which has no HTML parser of its own.
  window: { DOMParser },
  customTag,
  removeTagClasses: true,
  defaultStyles: { h1: null, p: null, table: null, th: null },
};

export const printReport: PrintReport = (report) => {
  const pdf = pdfmake.createPdf({
    // The published types lack `customTag` and the `null` that removes a default style.
    content: htmlToPdfmake(reportPage(report), OPTIONS as object) as Content,
    pageSize: { width: PAGE.width, height: PAGE.height },
    pageMargins: PAGE.margin,
    defaultStyle: BODY_STYLE,
    styles: TEXT_STYLES,
  });
  return pdf.getBuffer();
};
