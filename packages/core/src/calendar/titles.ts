import { findChild } from '../children';
import { publicHolidayNames } from '../holidays';
import { defineText, type Language } from '../language';
import type { CalendarEvent, Child } from '../records';
import type { AgendaItem } from './agenda';

export const eventTypeNames = defineText({
  nl: { care: 'Opvang', appointment: 'Afspraak', deadline: 'Deadline', holiday: 'Vakantie' },
  en: { care: 'Care', appointment: 'Appointment', deadline: 'Deadline', holiday: 'Holiday' },
});

const taxDeadlineTitles = defineText({
  nl: {
    'annual-statement': (year: number): string => `Jaaropgave ${year} van je bureau moet binnen zijn`,
    'filing-opens': (year: number): string => `Aangifte ${year} kan vanaf deze dag`,
    'filing-due': (year: number): string => `Laatste dag voor aangifte ${year} of om uitstel te vragen`,
    'extension-ends': (year: number): string => `Laatste dag voor aangifte ${year} met uitstel`,
  },
  en: {
    'annual-statement': (year) => `Your agency’s annual statement for ${year} is due`,
    'filing-opens': (year) => `Filing opens for ${year}`,
    'filing-due': (year) => `Last day to file for ${year} or ask for an extension`,
    'extension-ends': (year) => `Last day to file for ${year} with an extension`,
  },
});

export interface Naming {
  readonly language: Language;
  readonly children: readonly Child[];
}

/** "Opvang Noor", or "Zwemles (Noor)" when she gave a title. */
function eventTitle(
  { type, title, childId }: Pick<CalendarEvent, 'type' | 'title' | 'childId'>,
  { language, children }: Naming,
): string {
  const name = findChild(children, childId)?.name;
  if (title) return name ? `${title} (${name})` : title;
  return name ? `${eventTypeNames[language][type]} ${name}` : eventTypeNames[language][type];
}

export function itemTitle(item: AgendaItem, naming: Naming): string {
  switch (item.source) {
    case 'event':
      return eventTitle(item.event, naming);
    case 'schedule':
      return eventTitle({ type: 'care', title: '', childId: item.care.childId }, naming);
    case 'public-holiday':
      return publicHolidayNames[naming.language][item.holiday.code];
    case 'tax-deadline':
      return taxDeadlineTitles[naming.language][item.deadline.code](item.deadline.taxYear);
  }
}
