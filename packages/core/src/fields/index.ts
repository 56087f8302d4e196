export { fieldProblemText } from './problem-text';
export * as stored from './stored';
export * as typed from './typed';
