export { percentOf, scale, sumBy, totalCents } from './arithmetic';
export {
  formatCents,
  formatKm,
  formatNumber,
  formatTypedCents,
  formatTypedNumber,
  formatWholeEuros,
} from './format';
export { parseCents, parseDecimal } from './parse-decimal';
