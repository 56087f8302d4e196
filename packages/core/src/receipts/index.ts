export { isCutShort } from './cut-short';
export { fileProblemText, isFileProblem } from './file-problem-text';
export {
  type FileProblem,
  fitPixels,
  MAX_ACCOUNT_FILE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_PDF_PAGES,
  type PixelSize,
  type ReceiptMimeType,
} from './files';
export {
  findSamePurchase,
  LINK_RANGE_DAYS,
  linkCandidates,
  linkReceipt,
  type Purchase,
  type ReceiptBooks,
  type ReceiptLinks,
  receiptLinks,
  relinkReceipts,
  unlinkReceipt,
} from './links';
export { type Proposal, proposal } from './proposal';
export {
  bookReceipt,
  proposedValues,
  type ReceiptDetails,
  type ReceiptFormValues,
  type ReceiptTarget,
  receiptForm,
  receiptFormValues,
  withDetails,
} from './receipt-form';
