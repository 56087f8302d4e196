import { isInCareOn } from '@childminder/core/children';
import { addDays, type Day, dayOf, weekRange } from '@childminder/core/dates';
import type { CalendarEvent, Child } from '@childminder/core/records';
import type { Chance } from './chance';
import type { Period } from './period';

type Plan = Pick<CalendarEvent, 'type' | 'title' | 'date'> & Partial<CalendarEvent>;

const EVENING = { start: '19:00', end: '21:30' };

const mondayOf = (day: Day): Day => weekRange(day).from;

function weeksOff(day: Day, weekCount: number): Pick<Plan, 'type' | 'date' | 'endDate'> {
  return { type: 'holiday', date: mondayOf(day), endDate: addDays(mondayOf(day), weekCount * 7 - 3) };
}

function plansOfYear(year: number, children: readonly Child[], chance: Chance): Plan[] {
  const childHolidays = children.flatMap((child): Plan[] => {
    const week = weeksOff(dayOf(year, chance.pick([2, 6, 9, 10]), 18), 1);
    return isInCareOn(child, week.date) ? [{ ...week, title: '', childId: child.id }] : [];
  });
  return [
    { ...weeksOff(dayOf(year, 5, 1), 1), title: 'Meivakantie' },
    { ...weeksOff(dayOf(year, 7, 27), 3), title: 'Zomervakantie' },
    { type: 'holiday', title: 'Kerstvakantie', date: dayOf(year, 12, 24), endDate: dayOf(year + 1, 1, 1) },
    {
      type: 'appointment',
      title: 'Herhaling kinder-EHBO',
      date: mondayOf(dayOf(year, 3, 20)),
      times: EVENING,
    },
    {
      type: 'appointment',
      title: 'Thema-avond van het bureau',
      date: mondayOf(dayOf(year, 11, 12)),
      times: EVENING,
    },
    { type: 'deadline', title: 'Nieuwe tarieven doorgeven', date: dayOf(year, 11, 15) },
    ...childHolidays,
  ];
}

/** So that the days ahead are never empty. */
function plansAhead(today: Day, children: readonly Child[]): Plan[] {
  const nextMonday = addDays(mondayOf(today), 7);
  const childId = children.find((child) => isInCareOn(child, nextMonday))?.id;
  return [
    {
      type: 'appointment',
      title: 'Huisbezoek van het bureau',
      date: addDays(nextMonday, 1),
      times: { start: '13:00', end: '14:00' },
    },
    {
      type: 'care',
      title: 'Extra ochtend',
      childId,
      date: addDays(nextMonday, 4),
      times: { start: '08:30', end: '12:30' },
    },
    { type: 'deadline', title: 'Risico-inventarisatie bijwerken', date: addDays(nextMonday, 14) },
  ];
}

export function generateEvents(period: Period, children: readonly Child[], chance: Chance): CalendarEvent[] {
  return [
    ...period.years.flatMap((year) => plansOfYear(year, children, chance)),
    ...plansAhead(period.to, children),
  ].map((plan) => ({ id: chance.id(), kind: 'calendarEvent', endDate: plan.date, ...plan }));
}
