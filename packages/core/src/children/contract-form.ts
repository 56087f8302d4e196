import * as z from 'zod';
import { stored, typed } from '../fields';
import { type Child, type Contract, type Income, MAX_FIXED_MONTHLY_MINUTES } from '../records';
import { hasFixedHours } from './terms';

const monthlyHours = z
  .number()
  .min(1, 'fixed-hours-invalid')
  .max(MAX_FIXED_MONTHLY_MINUTES / 60, 'fixed-hours-invalid');

const terms = z.object({
  fromMonth: stored.month,
  paysSickDays: z.boolean(),
  paysDaysOff: z.boolean(),
  paysOwnHolidays: z.boolean(),
});

const basis = z.discriminatedUnion('basis', [
  z.object({ basis: z.literal('actual') }),
  z.object({ basis: z.literal('fixed'), fixedHours: typed.number(2, monthlyHours) }),
]);

const surcharge = z.discriminatedUnion('hasSurcharge', [
  z.object({ hasSurcharge: z.literal(false) }),
  z.object({
    hasSurcharge: z.literal(true),
    surcharge: z
      .object({
        centsPerHour: typed.cents(stored.hourlyRateCents.min(1, 'amount-not-positive')),
        opensAt: typed.time,
        closesAt: typed.time,
        allWeekend: z.boolean(),
      })
      .refine(({ opensAt, closesAt }) => closesAt > opensAt, {
        path: ['closesAt'],
        error: 'end-before-start',
      }),
  }),
]);

/** Fields that her choices hide are not checked. */
export const contractForm = terms
  .and(basis)
  .and(surcharge)
  .transform(
    (form): Contract => ({
      from: `${form.fromMonth}-01`,
      paysSickDays: form.paysSickDays,
      paysDaysOff: form.paysDaysOff,
      paysOwnHolidays: form.paysOwnHolidays,
      ...(form.basis === 'fixed' && { fixedMonthlyMinutes: Math.round(form.fixedHours * 60) }),
      ...(form.hasSurcharge && { surcharge: form.surcharge }),
    }),
  );

/** A month that is booked by the hour cannot turn into fixed hours, or back: it would be paid twice. */
export function changesBookedBasis(child: Child, contract: Contract, incomes: readonly Income[]): boolean {
  const isFixed = contract.fixedMonthlyMinutes !== undefined;
  return incomes.some(({ fromHours }) => {
    if (fromHours?.childId !== child.id) return false;
    const firstDay = `${fromHours.month}-01`;
    return firstDay >= contract.from && hasFixedHours(child, firstDay) !== isFixed;
  });
}
