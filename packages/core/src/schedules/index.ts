export * from './care-days';
export * from './group-limits';
export { type PlanBooks, type PlannedCare, plannedCare } from './planned-care';
export * from './reminders';
export * from './schedule-form';
export * from './usual-care';
