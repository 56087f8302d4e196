export { type NumberedReceipt, numberReceipts } from './numbering';
export { MAX_MAIL_BYTES, type PhotoBudget, photoBudget } from './photo-budget';
export {
  type BookCover,
  type Gap,
  type PlacedReceipt,
  receiptBookText,
  receiptCaption,
  receiptIndex,
} from './receipt-index';
