export { toICalendar } from './icalendar';
