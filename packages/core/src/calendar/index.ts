export { type AgendaItem, agendaByDay, upcomingItems } from './agenda';
export {
  type EventDetails,
  type EventFormValues,
  eventForm,
  eventFormValues,
  hasTimes,
  MAX_EVENT_DAYS,
  mayBeAllDay,
  mayHaveChild,
  newEventFormValues,
} from './event-form';
export { gridWeeks } from './month-grid';
export { eventTypeNames, itemTitle, type Naming } from './titles';
