export { type PublicHoliday, publicHolidayNames, publicHolidays } from './public-holidays';
