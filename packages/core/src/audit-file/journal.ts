import { sumBy } from '../amounts';
import type { AssetYear } from '../assets';
import { type Day, yearRange } from '../dates';
import type { Trip } from '../records';
import type { ExpenseLine, IncomeLine, YearReport } from '../year-report';
import { accountOf, type RgsCode } from './accounts';

// The books hold no bank balance, so money in and out is booked against her private account.
const PAID_IN = 'BEivKapPrs';
const TAKEN_OUT = 'BEivKapPro';

export interface Posting {
  readonly account: RgsCode;
  /** Debit is positive and credit negative, so the postings of a transaction add up to zero. */
  readonly cents: number;
  readonly label?: string;
}

export interface Transaction {
  readonly date: Day;
  readonly description: string;
  readonly counterparty?: string | undefined;
  /** The income or expense, whose receipts are its proof. */
  readonly bookingId?: string;
  readonly postings: readonly Posting[];
}

export interface Journal {
  readonly id: string;
  readonly name: string;
  /** Sales, purchases or memorial. */
  readonly type: 'S' | 'P' | 'M';
  readonly transactions: readonly Transaction[];
}

function sale({ income, category }: IncomeLine): Transaction {
  const { id, date, description, counterparty, amountCents, expected } = income;
  const postings: Posting[] = [
    { account: expected ? 'BVorDebHad' : TAKEN_OUT, cents: amountCents },
    { account: accountOf(category), cents: -amountCents, label: category.name.nl },
  ];
  return { date, description: description || category.name.nl, counterparty, bookingId: id, postings };
}

function purchase({ expense, category, deductibleCents }: ExpenseLine, boughtCents = 0): Transaction {
  const { id, date, description, counterparty, amountCents } = expense;
  const restCents = amountCents - deductibleCents - boughtCents;
  const postings: Posting[] = [
    { account: accountOf(category), cents: deductibleCents, label: category.name.nl },
    { account: 'BMvaBeiVvp', cents: boughtCents, label: category.name.nl },
    { account: TAKEN_OUT, cents: restCents, label: 'Privé of niet aftrekbaar' },
    { account: PAID_IN, cents: -amountCents },
  ];
  return { date, description: description || category.name.nl, counterparty, bookingId: id, postings };
}

function mileage({ date, from, to, totalKm, deductibleCents }: Trip): Transaction {
  const postings: Posting[] = [
    { account: 'WBedAutKil', cents: deductibleCents },
    { account: PAID_IN, cents: -deductibleCents },
  ];
  return { date, description: `Rit ${from} - ${to}, ${totalKm} km`, postings };
}

function assetTransactions(asset: AssetYear, lastDay: Day): Transaction[] {
  const { expense, costCents, depreciationCents, disposal } = asset;
  const date = disposal && disposal.date >= expense.date ? disposal.date : lastDay;
  const depreciation: Transaction = {
    date,
    description: `Afschrijving ${expense.description}`,
    postings: [
      { account: 'WAfsAmvBei', cents: depreciationCents },
      { account: 'BMvaBeiCae', cents: -depreciationCents },
    ],
  };
  if (!disposal) return [depreciation];

  const bookValueCents = disposal.proceedsCents - disposal.resultCents;
  const postings: Posting[] = [
    { account: TAKEN_OUT, cents: disposal.proceedsCents },
    { account: 'BMvaBeiCae', cents: costCents - bookValueCents },
    { account: 'BMvaBeiVvp', cents: -costCents },
    { account: 'WOvbOvoOvo', cents: -disposal.resultCents, label: 'Boekresultaat' },
  ];
  return [depreciation, { date, description: `Desinvestering ${expense.description}`, postings }];
}

const withAmount = (postings: readonly Posting[]): Posting[] => postings.filter(({ cents }) => cents !== 0);

/** The year as double entry. The investment allowance is a tax deduction, so it is not booked. */
export function journalsOf({ year, incomes, expenses, trips, assets }: YearReport): Journal[] {
  const boughtCents = new Map(assets.map((asset) => [asset.expense.id, asset.boughtCents]));
  const purchases = expenses.map((line) => purchase(line, boughtCents.get(line.expense.id)));
  const lastDay = yearRange(year).to;
  const memorial = [...trips.map(mileage), ...assets.flatMap((asset) => assetTransactions(asset, lastDay))];
  const journals: Journal[] = [
    { id: 'INK', name: 'Inkomsten', type: 'S', transactions: incomes.map(sale) },
    { id: 'KOS', name: 'Kosten', type: 'P', transactions: purchases },
    { id: 'MEM', name: 'Memoriaal', type: 'M', transactions: memorial },
  ];
  return journals.map((journal) => ({
    ...journal,
    transactions: journal.transactions
      .map((transaction) => ({ ...transaction, postings: withAmount(transaction.postings) }))
      .filter(({ postings }) => postings.length > 0),
  }));
}

/** The assets that she brought into the year. */
export function openingBalanceOf({ assets }: YearReport): Posting[] {
  const costCents = sumBy(assets, (asset) => asset.costCents - asset.boughtCents);
  const bookValueCents = sumBy(assets, ({ openingCents }) => openingCents);
  return withAmount([
    { account: 'BMvaBeiVvp', cents: costCents },
    { account: 'BMvaBeiCae', cents: bookValueCents - costCents },
    { account: 'BEivKapOnd', cents: -bookValueCents },
  ]);
}
