import type { StorageProblem } from '@childminder/core/records';
import type { Failure } from '../connection';

export type SessionState =
  | { readonly status: 'starting' }
  | { readonly status: 'signed-out'; readonly isAccountDeleted: boolean }
  /** This device lacks records that she needs now, or cannot tell yet whether she needs Setup. */
  | { readonly status: 'first-sync'; readonly email: string; readonly failure?: Failure }
  | { readonly status: 'ready'; readonly email: string; readonly userId: string }
  /** The server ended the session. Her data stays on the device. */
  | { readonly status: 'must-sign-in'; readonly email: string }
  /** A newer release wrote the database, which is left untouched. */
  | { readonly status: 'data-too-new' }
  | { readonly status: 'storage-unusable'; readonly problem: StorageProblem };
