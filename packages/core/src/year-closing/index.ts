export * from './checklist';
export * from './close-year';

export * from './lock';
export {
  annualStatementForm,
  type Lead,
  repeatsBureau,
  type StatementCheck,
  type StatementChecks,
} from './statements';
