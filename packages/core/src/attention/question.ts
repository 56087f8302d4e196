import type { Language } from '../language';
import type { AnyRecord, Books } from '../records';
import type { Plan, Refusal } from '../sync';
import type { AttentionItem, Side } from './items';
import { questionText } from './question-text';
import { type Fact, RecordWords } from './record-words';

export interface Answer {
  readonly heading: string;
  readonly facts: readonly Fact[];
  readonly button?: { readonly label: string; readonly plan: Plan };
}

export interface Question {
  readonly title: string;
  readonly explanation: string;
  readonly answers: readonly [Answer, Answer];
}

type Text = (typeof questionText)[Language];
type Labels = readonly [heading: string, button: string];

/** What tells one record from another where there is no second version to compare it with. */
const SUMMARY_FIELDS = ['date', 'start', 'end', 'fromHours', 'totalKm', 'amountCents', 'note', 'expected'];

function labelsOf({ type, first, second }: AttentionItem, t: Text): readonly [Labels, Labels] {
  const other: Labels = [t.other, t.keep];
  switch (type) {
    case 'both-changed':
      return [[t.counts, t.keep], other];
    case 'changed-and-deleted':
      return [
        [t.deleted, t.keepDeleted],
        [t.changed, t.restore],
      ];
    case 'overlap':
      return [[second.choose ? t.counts : t.locked, t.keep], other];
    case 'booked-twice':
      return [[t.counts, t.keep], second.record ? other : [t.withoutIt, t.remove]];
    case 'hours-moved':
      return [first.record ? [t.counts, t.keep] : [t.withoutIt, t.remove], [t.asBooked, t.bothDays]];
    case 'hours-deleted':
      return [[t.counts, t.restoreHours], second.record ? [t.withoutHours, t.keep] : [t.withoutIt, t.remove]];
    case 'child-deleted':
      return [
        [t.childComes, t.restoreChild],
        [t.childStopped, t.removeHours],
      ];
    case 'refused':
      return [[t.onDevice, t.keep], second.record ? [t.onServer, t.takeBack] : [t.notThere, t.remove]];
  }
}

function reasonFor({ field, problem }: Refusal, words: RecordWords, t: Text): string {
  const known: Readonly<Record<string, string>> = t.refusals;
  return known[problem] ?? t.checkField(words.label(field.split('.')[0] ?? ''));
}

export function questionFor(item: AttentionItem, books: Books, language: Language): Question {
  const { first, second, refusal } = item;
  const t = questionText[language];
  const words = new RecordWords(books, language);
  const fields = Object.keys({ ...first.record, ...second.record });
  const labels = labelsOf(item, t);

  const factsOf = (record?: AnyRecord, other?: AnyRecord): Fact[] => {
    if (!record) return [];
    return other?.id === record.id
      ? words.differences(record, other, fields)
      : words.facts(record, SUMMARY_FIELDS);
  };
  const answer = (side: Side, other: Side, [heading, label]: Labels): Answer => ({
    heading,
    facts: factsOf(side.record, other.record),
    button: side.choose && { label, plan: side.choose },
  });

  return {
    title: words.title(item.subject),
    explanation: [t.explanations[item.type], ...(refusal ? [reasonFor(refusal, words, t)] : [])].join(' '),
    answers: [answer(first, second, labels[0]), answer(second, first, labels[1])],
  };
}
