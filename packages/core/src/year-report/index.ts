export { fullYearProfitCents, reserveCourse } from './forecast';
export type { ExpenseLine, IncomeLine } from './lines';
export { deductionSteps, estimateCaveat, profitSteps, type Step, taxSteps } from './steps';
export type { CategoryRow, MonthRow } from './tables';
export { keptOfNextHundredCents, keptPerHourCents } from './take-home';
export {
  closingFiguresOf,
  type ReportInput,
  wantsLastYear,
  type YearReport,
  yearReport,
} from './year-report';
