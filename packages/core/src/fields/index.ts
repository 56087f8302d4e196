export { FIRST_YEAR, LAST_YEAR, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from './limits';
export { fieldProblemText } from './problem-text';
export * as stored from './stored';
export * as typed from './typed';
