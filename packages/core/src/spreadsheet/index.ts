export { guessLayout, isDayOrderInDoubt } from './guess-layout';
export { type Doubt, planSheetImport, type SheetPlan, type SheetRecords, sheetRecords } from './plan-import';
export {
  bodyOf,
  CHOOSABLE_ROLES,
  columnCountOf,
  hasDateAndAmount,
  needsAmountsAre,
  type SheetLayout,
  withColumn,
} from './sheet-layout';
