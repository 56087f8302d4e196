export { applyReview } from './apply-review';
export {
  businessRows,
  type Choice,
  type Choices,
  choiceFor,
  choose,
  type ReviewItem,
  STANDINGS,
  surplusCents,
  withCategory,
} from './choice';
export type { BankRow } from './rows';
export { type Review, type ReviewContext, startReview } from './start-review';
