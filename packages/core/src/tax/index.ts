export { calculateTax, type TaxCalculation } from './calculate-tax';
export {
  chooseDeduction,
  type DeductionLine,
  deductionLines,
  switchedOffCodes,
  type TaxBasis,
} from './deductions';
export { expectedProfitForm, reserveEntryForm } from './forms';
export { inspectTax } from './inspect-tax';
export { type CompletedMonth, type Projection, projectProfit } from './projection';
export {
  RESERVE_MARGIN_PCT,
  type ReserveBalance,
  reserveBalance,
  reserveTarget,
  stillToReserve,
  type YearShare,
  yearShare,
} from './reserve';
export {
  firstSituations,
  isSetupCopy,
  mileageRateFor,
  type SituationSource,
  situationFor,
  situationSource,
} from './situation';
export { type TaxTable, taxTableSchema } from './table';
export { bundledTable, type TableStanding, tableFor, tableStanding } from './table-for';

export { roundToEuros } from './whole-euros';
