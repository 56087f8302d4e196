import { expect, test } from 'vitest';
import { aChild, anEntry, bookAll, booksWith } from '../hours/testing/care-records';
import { LANGUAGES } from '../language';
import { type AnyRecord, type Books, recordSchemas } from '../records';
import { KINDS } from '../records/kind-names';
import { afterEdit, contentOf, type Plan, planChange, type Replica, toPushed } from '../sync';
import { afterReceiving, afterRefusal } from '../sync/replica';
import { attentionItems, type Question, questionFor } from '.';
import { recordText } from './record-text';

const EXPENSE = {
  id: 'e',
  kind: 'expense',
  date: '2026-03-04',
  categoryId: 'food',
  description: 'Luiers',
  amountCents: 1000,
  businessSharePct: 100,
} as const;

const received = (replica: Replica | undefined, sent: Replica, revision: number): Replica =>
  afterReceiving(replica, { ...toPushed(sent), revision });

/** `undefined` deletes. */
function inConflict(base: AnyRecord, first: object | undefined, second: object): Replica {
  const synced = received(undefined, afterEdit(undefined, contentOf(base, false), 'a'), 1);
  const theirs = afterEdit(synced, contentOf({ ...base, ...first }, !first), 'a');
  return received(afterEdit(synced, contentOf({ ...base, ...second }, false), 'b'), theirs, 2);
}

function questions(troubled: Replica[], books: Books = booksWith()): Question[] {
  return attentionItems(troubled, books).map((item) => questionFor(item, books, 'nl'));
}

function wordsOf(question: Question | undefined): string[] | undefined {
  return question?.answers.map(({ heading, facts, button }) =>
    [heading, ...facts.map(({ label, value }) => `${label} ${value}`), button?.label]
      .join('|')
      .replace(/\s/g, ' '),
  );
}

function outcomeOf(plan: Plan | undefined, replica: Replica): unknown {
  const steps = plan?.stepsFrom(new Map([[replica.record.id, replica]]));
  return steps?.ok && steps.value.map(({ to }) => to);
}

test('two amounts show side by side, and either can be chosen', () => {
  const replica = inConflict(EXPENSE, { amountCents: 1200 }, { amountCents: 1500 });
  const [question] = questions([replica]);
  expect(question?.title).toBe('Kosten · Luiers · 4 maart 2026');
  expect(wordsOf(question)).toEqual([
    'Telt nu mee|Bedrag € 12,00|Deze houden',
    'Andere versie|Bedrag € 15,00|Deze houden',
  ]);
  expect(question?.answers.map(({ button }) => outcomeOf(button?.plan, replica))).toEqual([
    [contentOf({ ...EXPENSE, amountCents: 1200 }, false)],
    [contentOf({ ...EXPENSE, amountCents: 1500 }, false)],
  ]);
});

test('a choice that another device has made already does nothing', () => {
  const replica = inConflict(EXPENSE, { amountCents: 1200 }, { amountCents: 1500 });
  const plan = questions([replica])[0]?.answers[1].button?.plan;
  expect(outcomeOf(plan, { ...replica, rivals: undefined })).toEqual([]);
});

test('saving a form that still shows the other amount leaves the question open', () => {
  const replica = inConflict(EXPENSE, { amountCents: 1200 }, { amountCents: 1500 });
  const opened = { ...EXPENSE, amountCents: 1500 };
  const plan = planChange({ save: [{ ...opened, description: 'Doekjes' }], basedOn: [opened] });
  expect(outcomeOf(plan, replica)).toMatchObject([
    { record: { amountCents: 1200, description: 'Doekjes' }, rivals: [{ record: { amountCents: 1500 } }] },
  ]);
});

test('a record that was deleted and changed can be put back as changed', () => {
  const replica = inConflict(EXPENSE, undefined, { amountCents: 1500 });
  const [question] = questions([replica]);
  expect(wordsOf(question)).toEqual([
    'Verwijderd|Verwijderd laten',
    'Gewijzigd|Datum 4 maart 2026|Bedrag € 15,00|Terugzetten',
  ]);
  expect(outcomeOf(question?.answers[1].button?.plan, replica)).toEqual([
    contentOf({ ...EXPENSE, amountCents: 1500 }, false),
  ]);
});

test('a refused change names its field and can be taken back', () => {
  const synced = received(undefined, afterEdit(undefined, contentOf(EXPENSE, false), 'a'), 1);
  const edited = afterEdit(synced, contentOf({ ...EXPENSE, businessSharePct: 80 }, false), 'a');
  const replica = afterRefusal(edited, edited, { field: 'businessSharePct', problem: 'percentage-invalid' });
  const [question] = questions([replica]);
  expect(question?.explanation).toContain('“Zakelijk deel”');
  expect(outcomeOf(question?.answers[1].button?.plan, replica)).toEqual([contentOf(EXPENSE, false)]);
});

test('schedules are put into words', () => {
  const schedule = (weekday: number) => ({
    schedules: [{ from: '2026-01-01', slots: [{ weekday, weeks: 'odd', start: '08:00', end: '17:00' }] }],
  });
  expect(wordsOf(questions([inConflict(aChild(), schedule(1), schedule(2))])[0])?.[1]).toContain(
    'dinsdag, oneven weken, Begintijd 08:00',
  );
});

const [morning, midday] = [anEntry('2026-03-02 08:00-13:30'), anEntry('2026-03-02 11:00-14:00')];

test('keeping one of two overlapping entries removes the other', () => {
  const [question] = questions([], booksWith(aChild(), morning, midday));
  expect(question?.title).toBe('Uren · Emma · 2 maart 2026');
  expect(question?.answers.map(({ button }) => button?.plan.ids)).toEqual([[midday.id], [morning.id]]);
});

test('an entry that is booked as income cannot be the one to go', () => {
  const incomes = bookAll(booksWith(aChild(), midday));
  const [question] = questions([], booksWith(aChild(), morning, midday, ...incomes));
  expect(question?.answers.map(({ button }) => button?.plan.ids)).toEqual([[morning.id], undefined]);
});

test('of overlapping entries that are both booked, the incomes are settled first', () => {
  const incomes = [morning, midday].flatMap((entry) => bookAll(booksWith(aChild(), entry)));
  const items = attentionItems([], booksWith(aChild(), morning, midday, ...incomes));
  expect(items.map(({ type }) => type)).toEqual(['booked-twice']);
});

test('an income whose hours moved to another year loses them, unless she says that both are right', () => {
  const tuesday = anEntry('2026-03-03 08:00-10:00');
  const [income] = bookAll(booksWith(aChild(), morning, tuesday));
  const moved = { id: 'moved', kind: 'movedEntry', entryId: morning.id, date: morning.date } as const;
  const [question] = questions([], booksWith(aChild(), tuesday, income, moved));
  expect(wordsOf(question)).toEqual([
    'Telt nu mee|Bedrag € 15,00|Uit uren maart 2026, 1 opvangmoment|Deze houden',
    'Zoals geboekt|Bedrag € 56,25|Uit uren maart 2026, 2 opvangmomenten|Er was op beide dagen opvang',
  ]);
  expect(question?.answers.map(({ button }) => button?.plan.ids)).toEqual([
    [income.id],
    [moved.id, morning.id],
  ]);
});

test('an income whose hours were deleted counts in full, until she puts them back or takes them out', () => {
  const noted = { ...anEntry('2026-03-03 08:00-10:00'), note: 'Speeltuin' };
  const [income] = bookAll(booksWith(aChild(), morning, noted));
  const [question, ...others] = questions([], booksWith(aChild(), morning, income));
  expect(others).toEqual([]);
  expect(wordsOf(question)).toEqual([
    'Telt nu mee|Bedrag € 56,25|Uit uren maart 2026, 2 opvangmomenten|Uren terugzetten',
    'Zonder die uren|Bedrag € 41,25|Uit uren maart 2026, 1 opvangmoment|Deze houden',
  ]);
  const [putBack, takeOut] = question?.answers.map(({ button }) => button?.plan) ?? [];
  expect(outcomeOf(putBack, afterEdit(undefined, contentOf(noted, true), 'a'))).toEqual([
    contentOf(noted, false),
  ]);
  expect(outcomeOf(takeOut, afterEdit(undefined, contentOf(income, false), 'a'))).toMatchObject([
    { record: { amountCents: 4125, fromHours: { entries: [{ id: morning.id }] } } },
  ]);
});

test('deleted hours that a loaded download no longer holds are made anew from their income', () => {
  const [question] = questions([], booksWith(aChild(), ...bookAll(booksWith(aChild(), morning))));
  expect(wordsOf(question)?.[1]).toBe('Zonder deze inkomsten|Verwijderen');
  expect(question?.answers[0].button?.plan.stepsFrom(new Map())).toMatchObject({
    value: [{ to: contentOf(morning, false) }],
  });
});

test('fixed hours, which have no entry, do not pass for deleted', () => {
  const contract = {
    paysSickDays: false,
    paysDaysOff: false,
    paysOwnHolidays: false,
    fixedMonthlyMinutes: 600,
  };
  const child = aChild({ contracts: [{ from: '2026-01-01', ...contract }] });
  const incomes = bookAll(booksWith(child));
  expect(incomes).not.toEqual([]);
  expect(questions([], booksWith(child, ...incomes))).toEqual([]);
});

test('hours for a child that another device deleted bring the child back, or go', () => {
  const [question] = questions([], booksWith(morning));
  const deletedChild = afterEdit(undefined, contentOf(aChild(), true), 'a');
  expect(outcomeOf(question?.answers[0].button?.plan, deletedChild)).toEqual([contentOf(aChild(), false)]);
  expect(question?.answers[1].button?.plan.ids).toEqual([morning.id]);
});

test.each(LANGUAGES)(
  'every kind of record has a name in %s, and so has each field that she can edit',
  (language) => {
    const { kinds, fields } = recordText[language];
    const neverEdited = ['invoice', 'exportJob', 'yearClosing', 'acceptedFinding', 'movedEntry'];
    const internal = [
      'id',
      'kind',
      'userId',
      'createdAt',
      'taxYear',
      'code',
      'handledThrough',
      'mimeType',
      'sizeBytes',
    ];
    const editable = KINDS.filter((kind) => !neverEdited.includes(kind)).flatMap((kind) =>
      Object.keys(recordSchemas[kind].shape),
    );
    expect(KINDS.filter((kind) => !(kind in kinds))).toEqual([]);
    expect(editable.filter((field) => !(field in fields) && !internal.includes(field))).toEqual([]);
  },
);
