export { type AgendaItem, agendaByDay, upcomingItems } from './agenda';
export {
  type EventDetails,
  type EventFormValues,
  eventForm,
  eventFormValues,
  hasTimes,
  mayBeAllDay,
  mayHaveChild,
  newEventFormValues,
} from './event-form';
export { MAX_EVENT_DAYS } from './limits';
export { gridWeeks } from './month-grid';
export { eventTypeNames, itemTitle, type Naming } from './titles';
