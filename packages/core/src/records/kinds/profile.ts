import type * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

export const PROFILE_ID = 'profile';

/** What holds for every year. Her tax situation belongs to a year: see `situation`. */
export const profile = defineKind('profile', {
  userId: stored.id,
  displayName: stored.line,
  /** The year in view. */
  taxYear: stored.year,
  defaultRateCents: stored.hourlyRateCents,
  accountantEmail: stored.email.optional(),
  taxNumber: stored.line.optional(),
  chamberOfCommerceNumber: stored.line.optional(),
  address: stored.note.optional(),
  iban: stored.line.optional(),
  createdAt: stored.instant,
});
export type Profile = z.infer<typeof profile>;
