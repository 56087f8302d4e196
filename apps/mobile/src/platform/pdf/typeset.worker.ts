import { BODY_STYLE, CELL_PADDING, INK, PAGE, TEXT_STYLES } from '@childminder/core/report-layout';
import pdfmake from 'pdfmake/build/pdfmake';
import roboto from 'pdfmake/build/vfs_fonts';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';
import { answerWith } from '../web-worker';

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

function typeset(content: Content): Promise<Uint8Array> {
  const pdf = pdfmake.createPdf({
    content,
    pageSize: { width: PAGE.width, height: PAGE.height },
    pageMargins: PAGE.margin,
    defaultStyle: BODY_STYLE,
    styles: TEXT_STYLES,
  });
  return pdf.getBuffer();
}

answerWith(typeset);
