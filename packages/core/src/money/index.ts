export { type AssetFormValues, assetForm, assetFormValues, couldBeAsset, looksLikeAsset } from './asset-form';
export { type Booking, groupByMonth, newestFirst, signedCentsOf } from './booking';
export {
  type ExpenseFormValues,
  expenseForm,
  expenseFormValues,
  expenseRecords,
  type IncomeFormValues,
  incomeForm,
  incomeFormValues,
  recurringCostForm,
  typedAmountCents,
  VAT_RATES,
} from './booking-forms';
export {
  type Habit,
  habitsOf,
  marksOf,
  marksSoughtBy,
  nameLabels,
  nameLabelsSought,
  partiesResemble,
  partyKey,
  resemblesAnyOf,
  suggestedHabits,
  tellingWords,
} from './party';
export { type DueCost, dueCosts, isCostOf, nextDateOf, settleDueCosts } from './recurring-costs';
export { MAX_SURE_INVOICE_DAYS, mayBeOnePayment } from './same-payment';
