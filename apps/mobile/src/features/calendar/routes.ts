import type { FeatureRoutes } from '@/ui';
import { CalendarScreen } from './calendar-screen';
import { EventFormScreen } from './event-form-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Calendar: { date?: string } | undefined;
    /** `date` is the day of the event with this `id`, or the day to propose for a new one. */
    EventForm: { id?: string; date?: string } | undefined;
  }
}

export const calendarRoutes: FeatureRoutes = {
  Calendar: { path: 'calendar', screen: () => CalendarScreen },
  EventForm: { path: 'calendar/event', screen: () => EventFormScreen },
};
