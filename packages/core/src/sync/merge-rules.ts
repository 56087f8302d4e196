import type { Kind, RecordOf } from '../records';

interface MergeRule<Field = string> {
  /** Fields that depend on each other. Half of each side would make a record that nobody entered. */
  readonly together?: readonly (readonly Field[])[];
  /** Fields that are not worth a question: when both sides changed one, either value will do. */
  readonly minor?: readonly Field[];
}

const RULES: { readonly [K in Kind]?: MergeRule<keyof RecordOf<K> & string> } = {
  annualStatement: { together: [['amountCents', 'monthsCents']] },
  calendarEvent: { together: [['date', 'endDate', 'times']] },
  child: { together: [['startDate', 'endDate']] },
  expense: { together: [['amountCents', 'withoutVat', 'asset']] },
  exportJob: { minor: ['state', 'files'] },
  hourEntry: {
    together: [
      ['childId', 'date', 'start', 'end', 'minutes', 'rateCents', 'amountCents', 'surchargeCents', 'absence'],
    ],
  },
  income: { together: [['amountCents', 'fromHours']] },
  profile: { minor: ['taxYear', 'createdAt'] },
  receipt: {
    together: [
      ['mimeType', 'sizeBytes'],
      ['date', 'undated'],
    ],
  },
  recurringCost: { together: [['everyMonths', 'firstDate']], minor: ['handledThrough'] },
  trip: { together: [['km', 'returnTrip', 'totalKm', 'rateCents', 'deductibleCents']] },
  yearClosing: { minor: ['closedOn', 'deductibility', 'figures'] },
};

const ruleFor = (kind: string): MergeRule | undefined => RULES[kind as Kind];

/** The fields, split into the groups that each merge as one. */
export function fieldGroups(kind: string, fields: Iterable<string>): (readonly string[])[] {
  const together = ruleFor(kind)?.together ?? [];
  const alone = [...fields].filter((field) => !together.some((group) => group.includes(field)));
  return [...together, ...alone.map((field) => [field])];
}

export function isMinorField(kind: string, field: string): boolean {
  return ruleFor(kind)?.minor?.includes(field) ?? false;
}
