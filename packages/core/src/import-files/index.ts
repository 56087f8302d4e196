export { type FilePart, openFile } from './open-file';
export { readTables, tableOf } from './read-tables';
