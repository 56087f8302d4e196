export { careEntryId, idForCare } from './care-ids';
export { copyLastWeek } from './copy-week';
export {
  countedEntries,
  countedIncomes,
  findDoubleBookings,
  findMovedBookings,
  findOverlaps,
} from './double-counting';
export {
  type CareBooks,
  careMinutes,
  clockChangeMinutes,
  type EntryDraft,
  type EntryProblem,
  isWorked,
  makeEntries,
  makePossibleEntries,
  repricedEntries,
} from './entries';
export { changeOfHourForm, type HourForm, hourForm } from './hour-form';
export {
  billedLines,
  incomeFromHours,
  overdueMonths,
  type UnbookedMonth,
  unbookedKey,
  unbookedMonths,
} from './income-from-hours';
export { invoicedIncomeIds } from './locks';
export {
  hoursPaidFinder,
  looksPaid,
  mayBeFrom,
  mayBeFromAnyone,
  type PayoutBooks,
  possiblePayouts,
  possiblyPaidBy,
  settledBy,
} from './payouts';
export { type FixedHours, fixedHoursOf, isPaidByTheHour } from './price';
export {
  type CareSpan,
  childDayKey,
  END_OF_DAY,
  formatTimeSpan,
  START_OF_DAY,
  type TimeSpan,
  timesOverlap,
  wallClockMinutes,
} from './time-span';
