export { filingSheet } from './filing-sheet';
export { filingText } from './text';
