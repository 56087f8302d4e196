export { MAX_ARCHIVE_RECEIPT_BYTES, recordsEntry } from './archive-format';
export { archivedYears, archiveFileName, hoursEntry, readMeEntry, receiptPath } from './readable-files';
export { type RestoreProblem, restoreArchive } from './restore';
