import * as z from 'zod';
import { parseDecimal } from '../amounts';
import { type Day, parseDay, parseTime, type Time } from '../dates';
import { accept, type Result } from '../result';
import * as stored from './stored';

/** Reads what she typed in a field, then holds it to the limit of the stored value. */
type Typed<Value> = z.ZodType<Value, string>;

function readAs<Value>(read: (text: string) => Result<unknown>, limit: z.ZodType<Value>): Typed<Value> {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform((text, context) => {
      const result = read(text);
      if (result.ok) return result.value;
      context.addIssue(result.problem);
      return z.NEVER;
    })
    .pipe(limit);
}

/** An empty field gives `undefined`. */
export function optional<Value>(field: Typed<Value>): Typed<Value | undefined> {
  return z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(field.optional());
}

export function text(limit: z.ZodString = stored.line): Typed<string> {
  return z.string().trim().pipe(limit);
}

export function number(decimals: number, limit: z.ZodNumber): Typed<number> {
  return readAs((typed) => {
    const units = parseDecimal(typed, decimals);
    return units.ok ? accept(units.value / 10 ** decimals) : units;
  }, limit);
}

export function cents(limit: z.ZodNumber = stored.positiveCents): Typed<number> {
  return readAs((typed) => parseDecimal(typed, 2), limit);
}

/** The date field itself completes a day without a year, since core has no clock. */
export const day: Typed<Day> = readAs(parseDay, stored.day);
export const time: Typed<Time> = readAs(parseTime, stored.time);
export const email: Typed<string> = readAs((typed) => accept(typed.toLowerCase()), stored.email);
export const wholePct: Typed<number> = readAs(
  (typed) => parseDecimal(typed.replace(/%$/, ''), 0),
  stored.wholePct,
);
