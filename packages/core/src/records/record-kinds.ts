import type * as z from 'zod';
import { calendarEvent } from './kinds/calendar-event';
import { careKinds } from './kinds/care';
import { moneyKinds } from './kinds/money';
import { paperworkKinds } from './kinds/paperwork';
import { profile } from './kinds/profile';
import { receipt } from './kinds/receipt';
import { taxKinds } from './kinds/tax';

/** The schema of every kind of record that syncs. Forms, the device and the server all check against it. */
export const recordSchemas = {
  profile,
  receipt,
  calendarEvent,
  ...careKinds,
  ...moneyKinds,
  ...taxKinds,
  ...paperworkKinds,
};

export type Kind = keyof typeof recordSchemas;
export type RecordOf<K extends Kind> = z.infer<(typeof recordSchemas)[K]>;
export type AnyRecord = RecordOf<Kind>;
