import { type FileProblem, fileProblemText } from '@childminder/core/receipts';
import { defineProblem, ProblemError } from '../http/problem';

const STATUSES: Partial<Record<FileProblem, number>> = {
  'file-too-large': 413,
  'account-storage-full': 413,
  'file-type-unsupported': 415,
};

export function fileRefusal(code: FileProblem): ProblemError {
  const detail = { nl: fileProblemText.nl[code], en: fileProblemText.en[code] };
  return new ProblemError(defineProblem(STATUSES[code] ?? 422, code, detail), { field: 'file' });
}

export const UPLOAD_MALFORMED = defineProblem(400, 'invalid-request', {
  nl: 'Stuur multipart/form-data met eerst receiptId (een UUID) en dan file.',
  en: 'Send multipart/form-data with receiptId (a UUID) first and then file.',
});

export const UPLOAD_NOT_FOUND = defineProblem(404, 'receipt-not-found', {
  nl: 'Dit bestand staat niet op de server.',
  en: 'This file is not on the server.',
});

export const UPLOAD_EXISTS = defineProblem(409, 'upload-exists', {
  nl: 'Onder dit nummer staat al een ander bestand.',
  en: 'Another file is already stored under this id.',
});
