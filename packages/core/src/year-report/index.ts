export { fullYearProfitCents, reserveCourse } from './forecast';
export type { ExpenseLine, IncomeLine } from './lines';
export * from './steps';
export type { CategoryRow, MonthRow } from './tables';
export * from './take-home';
export * from './year-report';
