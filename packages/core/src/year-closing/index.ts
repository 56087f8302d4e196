export { CHECKS, type Check, type Checklist, closingChecklist, findingKey } from './checklist';
export { acceptChangedFigures, closeYear, reopenYear } from './close-year';

export { closedYearAlteredBy } from './lock';
export {
  annualStatementForm,
  type Lead,
  repeatsBureau,
  type StatementCheck,
  type StatementChecks,
} from './statements';
