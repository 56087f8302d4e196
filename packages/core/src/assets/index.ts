export { type AssetYear, assetYear, deductiblePart, depreciationPlan, isDepreciated } from './depreciation';
export { investmentAllowance } from './investment-allowance';
