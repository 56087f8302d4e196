import { addDays, type Day, dayOf, weekdayOf } from '../dates';
import { defineText } from '../language';

export const publicHolidayNames = defineText({
  nl: {
    'new-year': 'Nieuwjaarsdag',
    'good-friday': 'Goede Vrijdag',
    'easter-sunday': 'Eerste paasdag',
    'easter-monday': 'Tweede paasdag',
    'kings-day': 'Koningsdag',
    'liberation-day': 'Bevrijdingsdag',
    ascension: 'Hemelvaartsdag',
    'whit-sunday': 'Eerste pinksterdag',
    'whit-monday': 'Tweede pinksterdag',
    christmas: 'Eerste kerstdag',
    'boxing-day': 'Tweede kerstdag',
  },
  en: {
    'new-year': 'New Year’s Day',
    'good-friday': 'Good Friday',
    'easter-sunday': 'Easter Sunday',
    'easter-monday': 'Easter Monday',
    'kings-day': 'King’s Day',
    'liberation-day': 'Liberation Day',
    ascension: 'Ascension Day',
    'whit-sunday': 'Whit Sunday',
    'whit-monday': 'Whit Monday',
    christmas: 'Christmas Day',
    'boxing-day': 'Boxing Day',
  },
});

export interface PublicHoliday {
  readonly date: Day;
  readonly code: keyof typeof publicHolidayNames.nl;
  /** False where most parents work, and so need care: Good Friday, and Liberation Day four years in five. */
  readonly dayOff: boolean;
}

const SUNDAY = 7;

/** The Gregorian computus, as given by Meeus. */
function easterSunday(year: number): Day {
  const cycleYear = year % 19;
  const century = Math.floor(year / 100);
  const yearInCentury = year % 100;
  const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const toFullMoon = (19 * cycleYear + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const leapShift = 2 * (century % 4) + 2 * Math.floor(yearInCentury / 4) - (yearInCentury % 4);
  const toSunday = (32 + leapShift - toFullMoon) % 7;
  const weeksEarlier = Math.floor((cycleYear + 11 * toFullMoon + 22 * toSunday) / 451);
  return addDays(dayOf(year, 3, 22), toFullMoon + toSunday - 7 * weeksEarlier);
}

function kingsDay(year: number): Day {
  const birthday = dayOf(year, 4, 27);
  return weekdayOf(birthday) === SUNDAY ? addDays(birthday, -1) : birthday;
}

/** The official Dutch holidays, as they have been since 2014. Two can share a day. */
export function publicHolidays(year: number): PublicHoliday[] {
  const easter = easterSunday(year);
  return [
    { code: 'new-year', date: dayOf(year, 1, 1), dayOff: true },
    { code: 'good-friday', date: addDays(easter, -2), dayOff: false },
    { code: 'easter-sunday', date: easter, dayOff: true },
    { code: 'easter-monday', date: addDays(easter, 1), dayOff: true },
    { code: 'kings-day', date: kingsDay(year), dayOff: true },
    { code: 'liberation-day', date: dayOf(year, 5, 5), dayOff: year % 5 === 0 },
    { code: 'ascension', date: addDays(easter, 39), dayOff: true },
    { code: 'whit-sunday', date: addDays(easter, 49), dayOff: true },
    { code: 'whit-monday', date: addDays(easter, 50), dayOff: true },
    { code: 'christmas', date: dayOf(year, 12, 25), dayOff: true },
    { code: 'boxing-day', date: dayOf(year, 12, 26), dayOff: true },
  ];
}
