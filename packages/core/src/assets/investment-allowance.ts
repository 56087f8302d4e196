import { percentOf, sumBy } from '../amounts';
import type { DeductionLine, TaxBasis, TaxTable } from '../tax';
import type { AssetYear } from './depreciation';

const INVESTMENT_ALLOWANCE_CODE = 'KIA';

function allowanceOn(assets: readonly AssetYear[], { investmentAllowance: rule }: TaxTable): number {
  if (!rule) return 0;
  const investedCents = sumBy(assets, ({ boughtCents, expense }) =>
    boughtCents >= rule.minPerAssetCents && !expense.asset.isCarOrHome ? boughtCents : 0,
  );
  const band = rule.bands.filter(({ aboveCents }) => aboveCents < investedCents).at(-1);
  if (!band) return 0;
  if ('pctOfTotal' in band) return percentOf(investedCents, band.pctOfTotal);
  return Math.max(0, band.baseCents + percentOf(investedCents - band.aboveCents, band.ratePct));
}

/** The allowance on the year's purchases (art. 3.41), or undefined when she earns none. */
export function investmentAllowance(
  assets: readonly AssetYear[],
  basis: TaxBasis,
): DeductionLine | undefined {
  const cents = basis.situation.status === 'entrepreneur' ? allowanceOn(assets, basis.table) : 0;
  if (cents === 0) return undefined;
  const enabled = !basis.switchedOff?.has(INVESTMENT_ALLOWANCE_CODE);
  return {
    code: INVESTMENT_ALLOWANCE_CODE,
    name: 'Investeringsaftrek',
    enabled,
    amountCents: enabled ? cents : 0,
  };
}
