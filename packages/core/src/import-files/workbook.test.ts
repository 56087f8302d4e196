import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readTables } from './read-tables';
import { aWorkbook } from './testing/workbook';

function withLastCell(row: number, cellXml: string): Uint8Array {
  const entries = unzipSync(aWorkbook({ Blad1: [['Datum', 'Kosten']] }));
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[path]).replace('</sheetData>', `<row r="${row}">${cellXml}</row>$&`);
  return zipSync({ ...entries, [path]: strToU8(xml) });
}

test('a stray value in the far corner of a sheet is refused before it takes all memory', async () => {
  const file = withLastCell(1_048_576, '<c r="XFD1048576"><v>1</v></c>');
  expect(await readTables(file)).toMatchObject({ problem: { code: 'too-many-cells' } });
});

test('an empty row is refused only where its number is far past the end of any sheet', async () => {
  expect(await readTables(withLastCell(1_048_576, ''))).toMatchObject({ ok: true });
  expect(await readTables(withLastCell(2e9, ''))).toMatchObject({ problem: { code: 'too-many-cells' } });
});

test.each([
  ['<c r="XFD1000" s="1"/><c r="XFE1000" s="1"/>', 1],
  ['<c r="XFD1000" s="1"></c>', 1],
  ['<c r="AZ1000"><v>1</v></c>', 2],
])('a sheet that ends with %s is read', async (cellXml, rowCount) => {
  const tables = await readTables(withLastCell(1000, cellXml));
  expect(tables.value[0].rows).toHaveLength(rowCount);
});
