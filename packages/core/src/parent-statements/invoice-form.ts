import * as z from 'zod';
import { formatIban, typedChamberNumber, typedIban } from '../business-details';
import { stored, typed } from '../fields';
import type { Child, Invoice, Profile } from '../records';
import { inOrderOfIssue } from './invoices';

const address = typed.text(stored.note.min(1, 'required'));

export const invoiceForm = z.object({
  parentName: typed.text(stored.requiredLine),
  parentAddress: address,
  name: typed.text(stored.requiredLine),
  address,
  iban: typedIban,
  chamberOfCommerceNumber: typed.optional(typedChamberNumber),
  booksHours: z.boolean(),
});

export type InvoiceDetails = z.output<typeof invoiceForm>;

/** Filled in from her profile and this child's last invoice. */
export function invoiceFormValues(
  child: Child,
  profile: Profile,
  invoices: readonly Invoice[],
): Omit<z.input<typeof invoiceForm>, 'booksHours'> {
  const last = inOrderOfIssue(invoices.filter(({ childId }) => childId === child.id)).at(-1);
  return {
    parentName: last?.to.name ?? child.parentName ?? '',
    parentAddress: last?.to.address ?? '',
    name: profile.displayName,
    address: profile.address ?? '',
    iban: formatIban(profile.iban ?? ''),
    chamberOfCommerceNumber: profile.chamberOfCommerceNumber ?? '',
  };
}
