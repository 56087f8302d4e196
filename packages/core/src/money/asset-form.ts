import * as z from 'zod';
import { formatTypedCents } from '../amounts';
import type { Category, SystemCategoryId } from '../categories';
import { formatTypedDay } from '../dates';
import { stored, typed } from '../fields';
import type { Language } from '../language';
import { type Expense, MAX_YEARS_OF_USE } from '../records';
import type { TaxTable } from '../tax';

type Asset = NonNullable<Expense['asset']>;

/** Large enough to be depreciated, and deductible at all. Whether it lasts is for her to say. */
export function couldBeAsset(costCents: number, { deductibility }: Category, table: TaxTable): boolean {
  return deductibility !== 'none' && costCents >= (table.depreciation?.investmentThresholdCents ?? Infinity);
}

/** What is bought under these is used up or is a service, however much it costs. */
const NEVER_LASTING: readonly string[] = [
  'meals',
  'snacks',
  'nappies',
  'reimbursed',
  'cleaning',
  'training',
  'insurance',
  'administration',
  'bureau-fees',
  'advertising',
  'public-transport',
  'entertaining',
  'housing',
  'fuel-parking',
] satisfies SystemCategoryId[];

/** Worth asking about afterwards, when it came in without the form's question. */
export function looksLikeAsset(costCents: number, category: Category, table: TaxTable): boolean {
  return !NEVER_LASTING.includes(category.id) && couldBeAsset(costCents, category, table);
}

export interface AssetFormValues {
  readonly yearsOfUse: string;
  readonly residual: string;
  readonly isCarOrHome: boolean;
  readonly disposed: boolean;
  readonly disposalDate: string;
  readonly proceeds: string;
}

export function assetForm(purchase: Pick<Expense, 'date' | 'amountCents'>): z.ZodType<Asset> {
  const held = z.object({
    yearsOfUse: typed.number(0, z.number().min(1, 'years-invalid').max(MAX_YEARS_OF_USE, 'years-invalid')),
    residual: typed.optional(typed.cents(stored.cents.max(purchase.amountCents, 'residual-above-cost'))),
    isCarOrHome: z.boolean(),
    disposed: z.literal(false),
  });
  const disposed = held.extend({
    disposed: z.literal(true),
    disposalDate: typed.day.refine((date) => date >= purchase.date, 'disposal-before-purchase'),
    proceeds: typed.optional(typed.cents(stored.cents)),
  });
  return z.discriminatedUnion('disposed', [held, disposed]).transform((values) => ({
    yearsOfUse: values.yearsOfUse,
    residualCents: values.residual ?? 0,
    ...(values.isCarOrHome && { isCarOrHome: true }),
    ...(values.disposed && { disposal: { date: values.disposalDate, proceedsCents: values.proceeds ?? 0 } }),
  }));
}

export function assetFormValues(asset: Asset, language: Language): AssetFormValues {
  return {
    yearsOfUse: String(asset.yearsOfUse),
    residual: formatTypedCents(asset.residualCents, language),
    isCarOrHome: asset.isCarOrHome ?? false,
    disposed: asset.disposal !== undefined,
    disposalDate: formatTypedDay(asset.disposal?.date),
    proceeds: formatTypedCents(asset.disposal?.proceedsCents, language),
  };
}
