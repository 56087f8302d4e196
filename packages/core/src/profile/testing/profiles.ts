import { PROFILE_ID, type Profile } from '../../records';

export function aProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    kind: 'profile',
    userId: 'user-1',
    displayName: 'Ayşe Doğan',
    taxYear: 2026,
    defaultRateCents: 750,
    createdAt: '2026-01-01T09:00:00.000Z',
    ...fields,
  };
}
