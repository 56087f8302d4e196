export { type YearFiles, type YearFilesInput, yearFiles } from './year-files';
