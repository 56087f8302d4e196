import type { Translated } from '../language';
import type { CategoryRecord } from '../records';

export type Side = CategoryRecord['side'];
export type Deductibility = CategoryRecord['deductibility'];

/** How the tax return groups the costs of other work. Depreciation comes from assets, not from a category. */
export type ReturnGroup = 'phone-internet' | 'public-transport' | 'own-transport' | 'other';

export const DEDUCTIBLE_PCT: Readonly<Record<Deductibility, number>> = { full: 100, limited: 80, none: 0 };

export interface Category {
  readonly id: string;
  readonly side: Side;
  readonly name: Translated;
  /** Absent on her own categories. */
  readonly hint?: Translated;
  /** Always `full` on the income side: all income is taxed. */
  readonly deductibility: Deductibility;
  readonly returnGroup: ReturnGroup;
  readonly system: boolean;
  /** No longer offered in forms. What was booked on it still counts. */
  readonly archived: boolean;
}
