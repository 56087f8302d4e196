export { pdfTools as pdfs } from './pdf-tools';
