import { reportBody, TABLE_GAP } from '@childminder/core/report-layout';
import htmlToPdfmake from 'html-to-pdfmake';
import type { Content, ContentTable } from 'pdfmake/interfaces';
import { askWorker } from '../web-worker';
import type { PrintReport } from './print-report.types';

function withTableLayout(element: HTMLTableElement, node: ContentTable): ContentTable {
  return {
    ...node,
    layout: element.querySelector('.heading') ? 'headed' : 'ruled',
    unbreakable: element.classList.contains('together'),
    marginBottom: TABLE_GAP,
    table: {
      body: node.table.body,
      widths: Array.from(element.querySelectorAll('col'), (column) => column.getAttribute('width') ?? '*'),
      headerRows: element.tHead?.rows.length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
    },
  };
}

/** What the phone's style sheet says about tables and page breaks, in pdfmake's terms. */
function customTag({ element, ret: node }: { element: Element; ret: Content & object }): Content {
  if (element instanceof HTMLTableElement) return withTableLayout(element, node as ContentTable);
  return element.classList.contains('new-page') ? ({ ...node, pageBreak: 'before' } as Content) : node;
}

const OPTIONS = {
  customTag,
  removeTagClasses: true,
  defaultStyles: { h1: null, p: null, table: null, th: null },
};

/** Typesetting a long report takes seconds, so it runs beside the screen's thread. */
export const printReport: PrintReport = (report) => {
  // The published types lack `customTag` and the `null` that removes a default style.
  const content = htmlToPdfmake(reportBody(report), OPTIONS as object);
  const worker = new Worker(new URL('./typeset.worker', window.location.href));
  return askWorker<Uint8Array>(worker, content).finally(() => worker.terminate());
};
