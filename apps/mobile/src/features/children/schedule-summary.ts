import { weekdayName } from '@childminder/core/dates';
import type { Language } from '@childminder/core/language';
import type { Child } from '@childminder/core/records';
import { childrenText } from './text';

/** ma, di, do */
export function scheduleSummary(child: Child, language: Language): string {
  const weekdays = new Set(child.schedules?.at(-1)?.slots.map(({ weekday }) => weekday));
  const names = [...weekdays].sort().map((weekday) => weekdayName(weekday, language, 'short'));
  return names.join(', ') || childrenText[language].schedule.none;
}
