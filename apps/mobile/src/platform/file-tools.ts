// Everything that reads or writes a file format, and so brings a large library. Use it only through
// `await import('@/platform/file-tools')`: Metro moves whatever two lazy chunks share into the first screen's.

export { restoreArchive } from '@childminder/core/archive';
export { describeBankWarning, readBankFile } from '@childminder/core/bank';
export { readTables } from '@childminder/core/import-files';
export { buildOverview, buildPackage, buildReceiptBook } from './exports/build-package';
export { shareArchive } from './exports/share-archive';
export { pdfs } from './pdf/pdfs';
