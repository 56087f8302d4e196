export { facts, figureColumn, note, onNewPage, paragraph, type Row, table } from './blocks';
export { fileNameOf } from './file-name';
export type { Html } from './html';
export { pageLabel, type Report, reportPage } from './report';
export { BODY_STYLE, CELL_PADDING, INK, PAGE, TABLE_GAP, TEXT_STYLES } from './report-style';
