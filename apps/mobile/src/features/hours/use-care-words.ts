import { findChild } from '@childminder/core/children';
import { type EntryDraft, type EntryProblem, formatTimeSpan } from '@childminder/core/hours';
import { sortedBy } from '@childminder/core/lists';
import { useRecords } from '@/data';
import { useFormat, useText } from '@/ui';
import { hoursText } from './text';

interface CareWords {
  nameOf(childId: string): string;
  /** The one order of a day's care. By name, so that a row stays under her thumb when its times change. */
  inOrder<Care extends Pick<EntryDraft, 'childId' | 'start'>>(care: readonly Care[]): Care[];
  /** 5 u 30 (330 min) */
  length(minutes: number): string;
  problem(problem: EntryProblem): string;
}

export function useCareWords(): CareWords {
  const t = useText(hoursText);
  const format = useFormat();
  const children = useRecords('child');
  const nameOf = (childId: string): string => findChild(children, childId)?.name ?? t.unknownChild;
  return {
    nameOf,
    inOrder: (care) => sortedBy(care, ({ childId, start }) => `${nameOf(childId).toLowerCase()} ${start}`),
    length: (minutes) =>
      minutes < 60 ? format.duration(minutes) : `${format.duration(minutes)} (${minutes}\u00a0min)`,
    problem: (problem) =>
      problem.code === 'overlap'
        ? t.overlap(
            nameOf(problem.with.childId),
            format.shortDay(problem.with.date),
            formatTimeSpan(problem.with),
          )
        : t.problems[problem.code],
  };
}
