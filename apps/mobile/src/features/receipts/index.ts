export { fileProblemText } from '@childminder/core/receipts';
export { prepareReceiptFile } from './prepare-file';
export { ReceiptField, type ReceiptFieldState, useReceiptField } from './receipt-field';
export {
  receiptsExtension,
  sendUpload,
  useUploadAddress,
  useUploads,
} from './use-uploads';
