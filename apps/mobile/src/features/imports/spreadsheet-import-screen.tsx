import type { FileProblem, Table } from '@childminder/core/import-tables';
import { type Books, booksOf } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { guessLayout, hasDateAndAmount, type SheetRecords } from '@childminder/core/spreadsheet';
import TableIcon from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { useStore } from '@/data';
import type { PickedFile } from '@/platform/pick-file.types';
import { Button, EmptyState, reportWrite, Select, useText, useToday } from '@/ui';
import { ChooseFileScreen } from './choose-file-screen';
import { ImportDoneScreen, type Imported } from './import-done-screen';
import { writeImport } from './past-imports';
import { SheetPreviewScreen } from './sheet-preview-screen';
import { sheetText } from './text';

interface OpenFile {
  readonly name: string;
  readonly tables: readonly Table[];
  readonly books: Books;
}

export function SpreadsheetImportScreen(): ReactNode {
  const t = useText(sheetText);
  const store = useStore();
  const today = useToday();
  const [file, setFile] = useState<OpenFile>();
  const [sheet, setSheet] = useState(0);
  const [imported, setImported] = useState<Imported>();
  const table = file?.tables[sheet];

  const read = async ({ name, bytes }: PickedFile, books: Books): Promise<Result<OpenFile, FileProblem>> => {
    const { readTables } = await import('@/platform/file-tools');
    const read = await readTables(bytes);
    if (!read.ok) return read;
    // A CSV file's name may say what its amounts are, as a sheet's does.
    const tables = read.value
      .filter(({ rows }) => rows.length > 0)
      .map((one) => ({ ...one, name: one.name ?? name }));
    return tables.length > 0 ? accept({ name, tables, books }) : refuse({ code: 'file-empty' });
  };

  const open = (opened: OpenFile): void => {
    setFile(opened);
    // A workbook may begin with a cover or with notes.
    setSheet(
      Math.max(
        0,
        opened.tables.findIndex((one) => hasDateAndAmount(guessLayout(one))),
      ),
    );
  };

  if (!file || !table) {
    return (
      <ChooseFileScreen title={t.title} read={read} onRead={open}>
        <EmptyState icon={TableIcon} title={t.introTitle} text={t.intro} />
      </ChooseFileScreen>
    );
  }

  const add = async ({ bookings, newCategories }: SheetRecords): Promise<void> => {
    const save = [...newCategories, ...bookings];
    const name = [...new Set([file.name, table.name])].join(', ');
    const result = await writeImport({ name, day: today, save, books: file.books }, store);
    if (reportWrite(result) && result.ok)
      setImported({ added: bookings, matchedCount: 0, undo: result.value.undo });
  };
  const openNextSheet = async (): Promise<void> => {
    setFile({ ...file, books: booksOf(await store.allRecords()) });
    setSheet((sheet + 1) % file.tables.length);
    setImported(undefined);
  };
  const hasSheets = file.tables.length > 1;

  return imported ? (
    <ImportDoneScreen imported={imported} onUndone={() => setImported(undefined)}>
      {hasSheets && <Button look="secondary" label={t.nextSheet} onPress={openNextSheet} />}
    </ImportDoneScreen>
  ) : (
    <SheetPreviewScreen key={sheet} table={table} books={file.books} onAdd={add}>
      {hasSheets && (
        <Select
          label={t.sheet}
          options={file.tables.map(({ name = '' }, value) => ({ value, label: name }))}
          value={sheet}
          onChange={setSheet}
        />
      )}
    </SheetPreviewScreen>
  );
}
