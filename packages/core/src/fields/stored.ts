import * as z from 'zod';
import { FIRST_YEAR, LAST_YEAR, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from './limits';

// A failed check's message is a problem code. The app words it in her language; the server passes it on.

export const MAX_AMOUNT_CENTS = 100_000_000;

export const id = z.string().regex(/^[\w.:-]{1,100}$/, 'required');
export const uuid = z.guid().toLowerCase();

export const line = z.string().max(MAX_LINE_LENGTH, 'line-too-long');
export const requiredLine = line.min(1, 'required');
export const note = z.string().max(MAX_NOTE_LENGTH, 'note-too-long');
export const email = z.email('email-invalid').max(254, 'email-invalid');

export const signedCents = z
  .int('amount-too-large')
  .min(-MAX_AMOUNT_CENTS, 'amount-too-large')
  .max(MAX_AMOUNT_CENTS, 'amount-too-large');
export const cents = signedCents.min(0, 'amount-negative');
export const positiveCents = signedCents.min(1, 'amount-not-positive');
export const hourlyRateCents = cents.max(10_000, 'hourly-rate-too-high');
export const mileageRateCents = cents.max(200, 'mileage-rate-too-high');
export const wholePct = z
  .int('percentage-invalid')
  .min(0, 'percentage-invalid')
  .max(100, 'percentage-invalid');

export const year = z.int('year-invalid').min(FIRST_YEAR, 'year-invalid').max(LAST_YEAR, 'year-invalid');
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'date-invalid');
export const day = z.iso.date('date-invalid').startsWith('20', 'year-invalid');
export const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'time-invalid');

/** A moment in UTC, such as `2027-01-06T08:00:00.000Z`. */
export const instant = z.iso.datetime('date-invalid');
