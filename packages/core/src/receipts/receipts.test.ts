import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anExpense, anIncome } from '../money/testing/bookings';
import { booksOf, type Receipt } from '../records';
import {
  bookReceipt,
  findSamePurchase,
  fitPixels,
  isCutShort,
  linkCandidates,
  linkReceipt,
  proposedValues,
  receiptFormValues,
  receiptLinks,
  relinkReceipts,
  withDetails,
} from '.';
import { aReceipt } from './testing/receipts';

const paidByBank = {
  date: '2026-03-24',
  bankRow: { id: 'row', date: '2026-03-24', amountCents: -1250, account: '', party: '' },
};

describe('links', () => {
  test('a receipt whose booking is deleted counts as unlinked', () => {
    const income = anIncome();
    const [linked, orphan] = [linkReceipt(aReceipt(), income), aReceipt({ id: 'orphan', linkedId: 'gone' })];
    const links = receiptLinks(booksOf([income, linked, orphan]));
    expect([links.receiptsOf(income.id), links.unlinked]).toEqual([[linked], [orphan]]);
  });

  test('a cost that moves to another year takes its receipts along, but not the one that she dropped', () => {
    const expense = anExpense();
    const [kept, dropped] = ['kept', 'dropped'].map((id) => linkReceipt(aReceipt({ id }), expense));
    expect(relinkReceipts(expense, [kept], [kept])).toEqual([]);
    expect(relinkReceipts({ ...expense, date: '2025-12-31' }, [kept, dropped], [kept])).toEqual([
      { ...dropped, linkedId: undefined },
      { ...kept, date: '2025-12-31' },
    ]);
  });

  test('bookings of the same amount are offered first, then the nearest', () => {
    const [near, same, far] = [
      anExpense({ amountCents: 1 }),
      anExpense({ date: '2026-04-01' }),
      anExpense({ date: '2026-09-01' }),
    ];
    expect(linkCandidates(booksOf([near, same, far]), { date: '2026-03-10', amountCents: 1250 })).toEqual([
      same,
      near,
    ]);
  });

  test.each([
    ['booked by the bank three days later', { date: '2026-03-13', counterparty: 'HEMA 0123 Utrecht' }, true],
    ['typed without a shop', {}, true],
    ['at another shop', { counterparty: 'Etos' }, false],
    ['a week later', { date: '2026-03-17' }, false],
    ['that the bank paid two weeks after the invoice', { ...paidByBank, counterparty: 'HEMA BV' }, true],
    ['that the bank paid to no name, two weeks on', paidByBank, false],
    ['a cent more', { amountCents: 1251 }, false],
  ])('a cost %s is the same purchase: %j, %s', (_name, fields, isSame) => {
    const found = findSamePurchase(booksOf([anExpense(fields)]), {
      date: '2026-03-10',
      amountCents: 1250,
      shop: 'Hema',
    });
    expect(found !== undefined).toBe(isSame);
  });

  test("yesterday's equal purchase, which has its receipt, is another one", () => {
    const yesterday = anExpense({ date: '2026-03-09' });
    const books = booksOf([yesterday, linkReceipt(aReceipt(), yesterday)]);
    expect(findSamePurchase(books, { date: '2026-03-10', amountCents: 1250 })).toBeUndefined();
  });
});

describe('the form', () => {
  const proposal = { date: '2026-03-02', totalCents: 716, shop: 'Lidl' };
  const fresh = aReceipt({ undated: true });
  const propose = (receipt: Receipt, typed = {}): object =>
    proposedValues(proposal, {
      receipt,
      language: 'nl',
      values: { ...receiptFormValues(receipt, 'nl'), ...typed },
    });

  test('a proposal fills what is open, and never what she typed, now or earlier', () => {
    expect(propose(fresh)).toEqual({ date: '02-03-2026', amount: '7,16', shop: 'Lidl' });
    expect(propose(fresh, { date: '01-03-2026', amount: '7,', shop: 'L' })).toEqual({});
    const dated = withDetails(fresh, {
      date: '2026-03-01',
      amount: undefined,
      shop: undefined,
      categoryId: 'toys',
    });
    expect(propose(dated)).toEqual({ amount: '7,16', shop: 'Lidl' });
  });

  test('two devices book one expense, and an expense that she unlinked is not overwritten', async () => {
    const cost = { amountCents: 716, categoryId: 'toys', businessSharePct: 100 };
    const [first, linked] = await bookReceipt(fresh, cost, async () => false);
    const [onOtherDevice] = await bookReceipt(fresh, cost, async () => false);
    const [second] = await bookReceipt(fresh, cost, async (id) => id === first.id);
    expect([linked.linkedId, onOtherDevice.id]).toEqual([first.id, first.id]);
    expect(second.id).not.toBe(first.id);
  });
});

describe('files', () => {
  test('a long till receipt keeps its width, and a small photo its size', () => {
    expect(fitPixels({ width: 1000, height: 20_000 }, 5_000_000)).toEqual({ width: 500, height: 10_000 });
    expect(fitPixels({ width: 200, height: 400 }, 5_000_000)).toEqual({ width: 200, height: 400 });
  });

  test("a JPEG is cut short wherever it is cut, whatever its thumbnail's end marker says", () => {
    const thumbnail = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
    const jpeg = Uint8Array.from([0xff, 0xd8, ...thumbnail, 0xff, 0xda, 0, 2, 7, 0xff, 0, 7, 0xff, 0xd9]);
    expect(isCutShort(Uint8Array.from([...jpeg, 1, 2, 3]), 'jpg')).toBe(false);
    for (const length of jpeg.keys()) expect(isCutShort(jpeg.subarray(0, length), 'jpg')).toBe(true);
  });

  test('a PDF is cut short within its second part, but not with a web page after its end', () => {
    const isCut = (text: string): boolean =>
      isCutShort(new TextEncoder().encode(`%PDF-1.7 1 0 obj ${text}`), 'pdf');
    expect([isCut(''), isCut('%%EOF 2 0 obj'), isCut('%%EOF <html>')]).toEqual([true, true, false]);
  });

  test('bytes without an end marker are cut short, and never make it throw', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200 }), fc.constantFrom('jpg', 'png'), (bytes, type) =>
        isCutShort(
          bytes.filter((byte) => byte !== 0xd9 && byte !== 0x49),
          type,
        ),
      ),
    );
  });
});
