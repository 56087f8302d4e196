export { guessLayout, isDayOrderInDoubt } from './guess-layout';
export { planSheetImport, type SheetPlan } from './plan-import';
export {
  bodyOf,
  CHOOSABLE_ROLES,
  columnCountOf,
  hasDateAndAmount,
  needsAmountsAre,
  type SheetLayout,
  withColumn,
} from './sheet-layout';
