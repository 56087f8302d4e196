import { formatNumber } from '@childminder/core/amounts';
import {
  CRITERION_MINUTES,
  type Disagreement,
  disagreementWith,
  type HoursCriterion,
  hoursCriterion,
} from '@childminder/core/hours-criterion';
import type { Situation } from '@childminder/core/records';
import { situationFor } from '@childminder/core/tax';
import { useDeferredValue, useMemo } from 'react';
import { useKinds, useYear } from '@/data';
import { useLanguage, useText, useToday } from '@/ui';
import { criterionText } from './text';

const KINDS = ['hourEntry', 'otherWork', 'situation'] as const;

interface CriterionInView {
  readonly progress: HoursCriterion;
  readonly situation: Situation;
  readonly disagreement: Disagreement | undefined;
  /** 412 van 1.225 uur */
  readonly summary: string;
  /** Rounded down, so that 1,225 never shows before it is reached. */
  wholeHours(minutes: number): string;
}

export function useHoursCriterion(): CriterionInView {
  const t = useText(criterionText);
  const language = useLanguage();
  const today = useToday();
  const year = useYear();
  const books = useKinds(KINDS, year);
  // Going through the year's hours can wait until the result of her tap is drawn.
  const asked = useDeferredValue(useMemo(() => [books, year, today] as const, [books, year, today]));
  const progress = useMemo(() => hoursCriterion(...asked), [asked]);
  const situation = situationFor(books, year);
  const wholeHours = (minutes: number): string => formatNumber(Math.floor(minutes / 60), 0, language);
  return {
    progress,
    situation,
    disagreement: disagreementWith(situation, progress.outlook),
    summary: t.progress(wholeHours(progress.totalMinutes), wholeHours(CRITERION_MINUTES)),
    wholeHours,
  };
}
