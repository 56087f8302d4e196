export { type Books, booksOf, filingDay, recordsWithin } from './books';
export type { Change, StorageProblem, WriteProblem, WriteResult } from './change';
export { checkRecord } from './check-record';
export { derivedId } from './derived-id';
export { isKnownKind } from './kind-names';
export { type CalendarEvent, EVENT_TYPES, type EventType } from './kinds/calendar-event';
export {
  ABSENCES,
  type Absence,
  type BilledLine,
  type Child,
  type Contract,
  child,
  type HourEntry,
  MAX_ENTRY_MINUTES,
  MAX_FIXED_MONTHLY_MINUTES,
  MAX_SLOTS_PER_DAY,
  type MovedEntry,
  type OtherWork,
  otherWork,
  type RateChange,
  type Schedule,
  type ScheduleSlot,
  scheduleSlot,
  WORK_ACTIVITIES,
  type WorkActivity,
} from './kinds/care';
export {
  type BankRowRef,
  type CategoryRecord,
  category,
  type Expense,
  type Income,
  MAX_YEARS_OF_USE,
  type RecurringCost,
  recurringCost,
  type Trip,
  trip,
} from './kinds/money';
export type { BillLine, ExportJob, Invoice } from './kinds/paperwork';
export { PROFILE_ID, type Profile } from './kinds/profile';
export { MAX_RECEIPT_BYTES, type Receipt, receipt } from './kinds/receipt';
export {
  type AcceptedFinding,
  type AnnualStatement,
  type ClosingFigures,
  type DeductionChoice,
  RESERVE_ENTRY_TYPES,
  type ReserveEntry,
  type Situation,
  type YearClosing,
} from './kinds/tax';
export { type AnyRecord, type Kind, type RecordOf, recordSchemas } from './record-kinds';
export { acceptFinding, expectedProfitId, isYearClosed, situationId, yearClosingId } from './year-records';
