import { type EntryProblem, formatTimeSpan } from '@childminder/core/hours';
import { useRecords } from '@/data';
import { useFormat, useText } from '@/ui';
import { hoursText } from './text';

interface CareWords {
  nameOf(childId: string): string;
  /** 5 u 30 (330 min) */
  length(minutes: number): string;
  problem(problem: EntryProblem): string;
}

export function useCareWords(): CareWords {
  const t = useText(hoursText);
  const format = useFormat();
  const children = useRecords('child');
  const nameOf = (childId: string): string =>
    children.find(({ id }) => id === childId)?.name ?? t.unknownChild;
  return {
    nameOf,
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
