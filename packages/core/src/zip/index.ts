export { type LargeFile, readZip, type ZippedFile } from './read-zip';
export { writeZip, type ZipEntry } from './write-zip';
