import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partiesResemble } from '../money';
import { anExpense } from '../money/testing/bookings';
import { arbitraryName, manyOf } from '../money/testing/names';
import type { BankRowRef } from '../records';
import { type BankRow, bankRows, importedBefore, refOf } from './rows';

function isSamePayment(row: BankRow, ref: BankRowRef): boolean {
  if (ref.date !== row.date || ref.amountCents !== row.amountCents) return false;
  if (ref.account && row.account && ref.account !== row.account) return false;
  return (
    !row.counterparty ||
    partiesResemble(ref.party, row.party) ||
    row.description.toLowerCase().includes(ref.party) ||
    bankRows([{ ...row, counterparty: '' }])[0].party === ref.party
  );
}

const file = manyOf(
  fc.record({
    date: fc.constantFrom('2026-03-01', '2026-03-02'),
    amountCents: fc.constantFrom(-249, -300),
    counterparty: arbitraryName.map((name) => name ?? ''),
    description: fc.constantFrom('', 'Pas 008', 'Om de HOEKhema', 'Albert NR:12 Heijn', 'Anna Hoe', 'Sarah'),
    account: fc.constantFrom('', '1234567', '7654321'),
  }),
  40,
).map(bankRows);

test('the rows imported before are those that trying every pair would find', () => {
  fc.assert(
    fc.property(file, file, (earlier, rows) => {
      const refs = earlier.map(refOf);
      const left = new Set(refs);
      const claims = (fits: (ref: BankRowRef) => boolean) => left.delete([...left].find(fits));
      const identical = rows.filter((row) => claims(({ id }) => id === refOf(row).id));
      const reworded = rows.filter(
        (row) => !identical.includes(row) && claims((ref) => isSamePayment(row, ref)),
      );
      const bookings = refs.map((bankRow) => anExpense({ bankRow }));
      expect([...importedBefore(rows, bookings)]).toEqual([...identical, ...reworded]);
    }),
  );
});

test('a row without a name goes by those of its words that have no digit', () => {
  const description = '12-03 Kosten NL12x pakket:3 OranjePakket 4';
  const [row] = bankRows([
    { date: '2026-03-01', amountCents: -1, counterparty: '', description, account: '' },
  ]);
  expect(row.party).toBe('kosten oranjepakket');
});
