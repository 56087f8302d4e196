import { weakMapMemoize } from 'reselect';
import { parseCents } from '../amounts';
import { formatMonth, monthOf, parseDay } from '../dates';
import { type Language, withoutAccents } from '../language';
import { sortedBy, uniqueById } from '../lists';
import type { Books } from '../records';
import { type Findable, type FindableKind, findablesOf, type Names } from './findables';

/** A year in which every day exists, for a date typed without one. */
const LEAP_YEAR = 2096;
const DATE_IN_QUERY =
  /(?:^| )(\d{1,4}[-/.]\d\d?[-/.]\d{1,4}|\d\d?[-/]\d\d?|\d\d? [a-z]{3,9}(?: \d{4})?)(?= |$)/g;

interface IndexEntry {
  readonly findable: Findable;
  readonly text: string;
}

/** Of some of her records, so that a search can begin before all are read. */
export type SearchIndex = readonly IndexEntry[];

type Test = (entry: IndexEntry) => boolean;

function fold(text: string): string {
  return withoutAccents(text).toLowerCase().replace(/’/g, "'");
}

export function buildSearchIndex(
  books: Books,
  names: Names,
  language: Language,
  kindNames: Readonly<Record<FindableKind, string>>,
): SearchIndex {
  // The same names and months come back thousands of times.
  const folded = new Map<string, string>();
  const foldOnce = (words = ''): string => {
    if (!folded.has(words)) folded.set(words, fold(words));
    return folded.get(words) ?? '';
  };

  return findablesOf(books, names, language).map((findable) => {
    const { kind, shown, hidden = [], date } = findable;
    const parts = [kindNames[kind], ...shown, ...hidden, date && formatMonth(monthOf(date), language)];
    return { findable, text: ` ${parts.map((words) => foldOnce(words)).join(' ')} ` };
  });
}

function wordTest(word: string): Test {
  const cents = parseCents(word);
  if (!cents.ok) return ({ text }) => text.includes(word);
  // 12 is €12.00 or a number in the text, but no part of 2012.
  const number = new RegExp(`\\D${word.replace(/\W/g, '\\W')}(?![\\d:])`);
  return ({ text, findable }) => findable.amountCents === Math.abs(cents.value) || number.test(text);
}

function dateTest(typed: string): Test | undefined {
  const day = parseDay(typed, LEAP_YEAR);
  if (!day.ok) return undefined;
  const ending = day.value.replace(String(LEAP_YEAR), '');
  return ({ findable, text }) => findable.date?.endsWith(ending) || text.includes(typed);
}

function testsFor(query: string): Test[] {
  const tests: Test[] = [];
  const rest = fold(query)
    .replace(/[€\s]+/g, ' ')
    .replace(DATE_IN_QUERY, (whole, typed: string) => {
      const test = dateTest(typed);
      if (test) tests.push(test);
      return test ? '' : whole;
    });
  tests.push(...rest.split(' ').filter(Boolean).map(wordTest));
  return tests;
}

/**
 * All that she types must be found: parts of words, an amount, a day, a month or a year. Children and other things
 * without a date come first, then the newest. Each part of the index is gone through once, however often it is given.
 */
export function searchFor(query: string): (parts: readonly SearchIndex[]) => Findable[] {
  const tests = testsFor(query);
  if (tests.length === 0) return () => [];
  const foundIn = weakMapMemoize((index: SearchIndex) =>
    index.filter((entry) => tests.every((test) => test(entry))).map(({ findable }) => findable),
  );
  // A record that moves while the parts are read can be in two of them.
  return (parts) =>
    sortedBy(uniqueById(parts.flatMap((part) => foundIn(part))), ({ date }) => date ?? '9').reverse();
}
