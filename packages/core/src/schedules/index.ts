export {
  type CareDay,
  careDays,
  lookBackRange,
  type MissedWeek,
  markCare,
  missedWeeks,
  openCare,
  QUICK_MARKS,
  type QuickMark,
  siblingCare,
} from './care-days';
export { GROUP_LIMITS, type GroupExcess, OWN_CHILDREN_COUNT_UNTIL_AGE } from './group-limits';
export { ownChildForm } from './own-child-form';
export { type PlanBooks, type PlannedCare, plannedCare } from './planned-care';
export { type ReminderForm, reminderForm, reminderMomentsMs } from './reminders';
export { scheduleForm } from './schedule-form';
export { DEFAULT_TIMES, usualCare } from './usual-care';
