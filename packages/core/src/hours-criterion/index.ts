export { activityText, workLogReport } from './log-report';
export { otherWorkForm, usualMinutes } from './other-work';
export {
  CRITERION_MINUTES,
  type Disagreement,
  disagreementWith,
  type HoursCriterion,
  hoursCriterion,
} from './progress';
