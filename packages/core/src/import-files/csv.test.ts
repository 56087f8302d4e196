import { expect, test } from 'vitest';
import { unlessRefused } from '../import-tables';
import { readCsv } from './csv';

const problemOf = (text) => unlessRefused(() => readCsv(text)).problem;

test('an endless row is refused by its number', () => {
  expect(problemOf(`a;b\n1;${'"x'.repeat(150_000)}`)).toMatchObject({ code: 'row-too-long', row: 2 });
});

test('millions of empty cells are refused', () => {
  expect(problemOf(`${','.repeat(999)}\n`.repeat(7000))).toMatchObject({ code: 'too-many-cells' });
});

test('a row with all the empty columns that Excel has is read', () => {
  const [row] = readCsv(`6-1-2027;12,50${';'.repeat(16_382)}\n`).rows;
  expect(row.cells.slice(0, 2)).toEqual(['6-1-2027', '12,50']);
});
