import type { AssetYear } from '../assets';
import { roundToEuros } from '../tax';

// The return takes whole euros, and lets her round in her favour: income down and costs up.

export const roundedDown = (cents: number): number => Math.floor(cents / 100) * 100;
export const roundedUp = (cents: number): number => 0 - roundedDown(0 - cents);

/** Book values are rounded and the rest follows from them, so that a year opens as the one before it closed. */
export function assetInWholeEuros({ disposal, ...asset }: AssetYear): AssetYear {
  const startCents = asset.openingCents + asset.boughtCents;
  const endCents = roundToEuros(startCents - asset.depreciationCents);
  const proceedsCents = roundToEuros(disposal?.proceedsCents ?? 0);
  return {
    expense: asset.expense,
    costCents: roundToEuros(asset.costCents),
    residualCents: roundToEuros(asset.residualCents),
    openingCents: roundToEuros(asset.openingCents),
    boughtCents: roundToEuros(asset.boughtCents),
    depreciationCents: roundToEuros(startCents) - endCents,
    closingCents: roundToEuros(asset.closingCents),
    ...(disposal && {
      disposal: { date: disposal.date, proceedsCents, resultCents: proceedsCents - endCents },
    }),
  };
}
