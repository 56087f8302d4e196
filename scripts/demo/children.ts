import { addDays, addMonths, clampDay, dayOf, type Month, monthOf, yearOf } from '@childminder/core/dates';
import type { Child, Contract, ScheduleSlot } from '@childminder/core/records';
import type { Chance } from './chance';
import type { Period } from './period';

export const BUREAU = 'Gastouderbureau De Linde';

const FAMILIES = [
  ['Noor', 'Sanne de Vries'],
  ['Sem', 'Mark Bakker'],
  ['Elif', 'Şule Yılmaz'],
  ['Lucas', 'Femke Visser'],
  ['Zoë', 'Daan Mulder'],
  ['Adam', 'Samira El Amrani'],
  ['Fien', 'Lotte Smit'],
  ['Mees', 'Joris van Dijk'],
  ['Liv', 'Anouk Hendriks'],
  ['Guus', 'Tim de Boer'],
  ['Saar', 'Eva Kok'],
  ['Jip', 'Bas Dekker'],
  ['Nora', 'Iris Brouwer'],
  ['Teun', 'Ruben Vos'],
  ['Maud', 'Lisa Prins'],
] as const;

interface Place {
  readonly weekdays: readonly number[];
  readonly start: string;
  readonly end: string;
  readonly oddWeekday?: number;
  readonly terms?: Partial<Contract>;
  readonly billsParents?: boolean;
}

/** Her five places. Each child stays until it goes to school, and then a baby takes its place. */
const PLACES: readonly Place[] = [
  { weekdays: [1, 2, 4], start: '08:00', end: '17:00' },
  { weekdays: [1, 3, 4], start: '07:30', end: '16:30', terms: { paysSickDays: true } },
  { weekdays: [2, 3], start: '08:30', end: '17:30', oddWeekday: 5 },
  { weekdays: [1, 2, 3], start: '08:00', end: '13:30', billsParents: true },
  { weekdays: [3, 4, 5], start: '08:15', end: '17:00', terms: { fixedMonthlyMinutes: 100 * 60 } },
];

const STAY_MONTHS = 45;
const MONTHS_BETWEEN_ARRIVALS = STAY_MONTHS / PLACES.length;
const AGE_ON_ARRIVAL_MONTHS = 3;

export function rateCentsIn(year: number): number {
  return 675 + 25 * (year - 2026);
}

function slotsOf({ weekdays, oddWeekday, start, end }: Place): ScheduleSlot[] {
  const weekly = weekdays.map((weekday): ScheduleSlot => ({ weekday, weeks: 'every', start, end }));
  return oddWeekday ? [...weekly, { weekday: oddWeekday, weeks: 'odd', start, end }] : weekly;
}

function childIn(place: Place, arrival: Month, period: Period, chance: Chance): Omit<Child, 'name'> {
  const startDate = clampDay(`${arrival}-01`, period);
  const endDate = addDays(`${addMonths(arrival, STAY_MONTHS)}-01`, -1);
  const hasLeft = endDate < period.to;
  const unpaid = { paysSickDays: false, paysDaysOff: false, paysOwnHolidays: false };
  return {
    id: chance.id(),
    kind: 'child',
    birthDate: addDays(`${addMonths(arrival, -AGE_ON_ARRIVAL_MONTHS)}-01`, chance.between(0, 20)),
    ...(!place.billsParents && { bureau: BUREAU, placementNo: `P-${chance.between(10_000, 99_999)}` }),
    rateCents: rateCentsIn(yearOf(startDate)),
    rateChanges: period.years
      .filter((year) => year > yearOf(startDate) && year <= yearOf(endDate))
      .map((year) => ({ from: dayOf(year, 1, 1), rateCents: rateCentsIn(year) })),
    schedules: [{ from: startDate, slots: slotsOf(place) }],
    ...(place.terms && { contracts: [{ from: startDate, ...unpaid, ...place.terms }] }),
    startDate,
    ...(hasLeft && { endDate }),
    archived: hasLeft,
  };
}

/** Five children at any time in each group. More than one group is beyond the law, and only for load. */
export function generateChildren(period: Period, groupCount: number, chance: Chance): Child[] {
  const children: Child[] = [];
  const places = Array.from({ length: groupCount }, () => [...PLACES.entries()]).flat();
  for (let stay = 0; stay * STAY_MONTHS < period.months.length + STAY_MONTHS; stay++) {
    for (const [index, place] of places) {
      const arrival = addMonths(
        monthOf(period.to),
        -4 - index * MONTHS_BETWEEN_ARRIVALS - stay * STAY_MONTHS,
      );
      if (addMonths(arrival, STAY_MONTHS) <= monthOf(period.from)) continue;
      const [name, parentName] = FAMILIES[children.length % FAMILIES.length] ?? FAMILIES[0];
      const round = Math.floor(children.length / FAMILIES.length);
      children.push({
        ...childIn(place, arrival, period, chance),
        name: round ? `${name} ${round + 1}` : name,
        parentName,
      });
    }
  }
  return children;
}
