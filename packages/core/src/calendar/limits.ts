export const MAX_EVENT_DAYS = 366;
