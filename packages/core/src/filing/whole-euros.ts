import { scale } from '../amounts';
import type { AssetYear } from '../assets';

// The return takes whole euros, and lets her round in her favour: income down and costs up.

export const roundedDown = (cents: number): number => Math.floor(cents / 100) * 100;
export const roundedUp = (cents: number): number => 0 - roundedDown(0 - cents);
const rounded = (cents: number): number => scale(cents, 1, 100) * 100;

/** Book values are rounded and the rest follows from them, so that a year opens as the one before it closed. */
export function assetInWholeEuros({ disposal, ...asset }: AssetYear): AssetYear {
  const startCents = asset.openingCents + asset.boughtCents;
  const endCents = rounded(startCents - asset.depreciationCents);
  const proceedsCents = rounded(disposal?.proceedsCents ?? 0);
  return {
    expense: asset.expense,
    costCents: rounded(asset.costCents),
    residualCents: rounded(asset.residualCents),
    openingCents: rounded(asset.openingCents),
    boughtCents: rounded(asset.boughtCents),
    depreciationCents: rounded(startCents) - endCents,
    closingCents: rounded(asset.closingCents),
    ...(disposal && {
      disposal: { date: disposal.date, proceedsCents, resultCents: proceedsCents - endCents },
    }),
  };
}
