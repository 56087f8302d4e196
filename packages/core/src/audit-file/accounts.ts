import type { Category, SystemCategoryId } from '../categories';

/** The part of the Referentie Grootboekschema (RGS) that she needs: number and name by code. */
export const ACCOUNTS = {
  BMvaBeiVvp: ['0215010', 'Inventaris, aanschafprijs'],
  BMvaBeiCae: ['0215020', 'Inventaris, cumulatieve afschrijvingen'],
  BEivKapOnd: ['0509010', 'Ondernemingsvermogen'],
  BEivKapPrs: ['0509030', 'Privé-stortingen'],
  BEivKapPro: ['0509040', 'Privé-opnamen'],
  BVorDebHad: ['1101010', 'Debiteuren'],
  WBedOvpOpk: ['4012205', 'Opleidingskosten'],
  WAfsAmvBei: ['4102090', 'Afschrijvingen inventaris'],
  WBedHuiSch: ['4201090', 'Schoonmaakkosten'],
  WBedEemKai: ['4202040', 'Kleine aanschaffingen inventaris'],
  WBedVkkRea: ['4203010', 'Reclame- en advertentiekosten'],
  WBedAutKil: ['4204100', 'Kilometervergoeding'],
  WBedKanTef: ['4206030', 'Telefoonkosten'],
  WBedAssBea: ['4208010', 'Bedrijfsaansprakelijkheidsverzekering'],
  WBedAeaAea: ['4209005', 'Accountants- en advieskosten'],
  WBedAlkOal: ['4215010', 'Algemene kosten'],
  WKprKvgKvg: ['7001010', 'Kosten van grond- en hulpstoffen'],
  WKprKuwAek: ['7003020', 'Andere externe kosten'],
  WOmzNodNod: ['8003150', 'Netto-omzet van onbelaste diensten'],
  WOvbOvoOvo: ['8213010', 'Overige opbrengsten'],
} as const;

/** A code that starts with B is on the balance sheet, and one with W in the profit and loss account. */
export type RgsCode = keyof typeof ACCOUNTS;

const CATEGORY_ACCOUNTS = new Map<string, RgsCode>([
  ['care', 'WOmzNodNod'],
  ['allowance', 'WOmzNodNod'],
  ['toys', 'WBedEemKai'],
  ['outdoor-play', 'WBedEemKai'],
  ['safety', 'WBedEemKai'],
  ['meals', 'WKprKvgKvg'],
  ['snacks', 'WKprKvgKvg'],
  ['nappies', 'WKprKvgKvg'],
  ['reimbursed', 'WKprKuwAek'],
  ['bureau-fees', 'WKprKuwAek'],
  ['cleaning', 'WBedHuiSch'],
  ['training', 'WBedOvpOpk'],
  ['insurance', 'WBedAssBea'],
  ['administration', 'WBedAeaAea'],
  ['advertising', 'WBedVkkRea'],
  ['phone', 'WBedKanTef'],
] satisfies [SystemCategoryId, RgsCode][]);

export function accountOf({ id, side }: Category): RgsCode {
  return CATEGORY_ACCOUNTS.get(id) ?? (side === 'income' ? 'WOvbOvoOvo' : 'WBedAlkOal');
}
