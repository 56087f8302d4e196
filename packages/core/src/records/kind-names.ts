import type { Kind } from './record-kinds';

// Apart from the schemas, so that reading her books does not build those. The compiler keeps the two in step.
const KNOWN: Record<Kind, true> = {
  profile: true,
  receipt: true,
  calendarEvent: true,
  child: true,
  hourEntry: true,
  movedEntry: true,
  otherWork: true,
  ownChild: true,
  income: true,
  expense: true,
  recurringCost: true,
  category: true,
  trip: true,
  situation: true,
  deductionChoice: true,
  expectedProfit: true,
  reserveEntry: true,
  annualStatement: true,
  acceptedFinding: true,
  yearClosing: true,
  exportJob: true,
  invoice: true,
};

export const KINDS = Object.keys(KNOWN) as Kind[];

export function isKnownKind(kind: string): kind is Kind {
  return Object.hasOwn(KNOWN, kind);
}
