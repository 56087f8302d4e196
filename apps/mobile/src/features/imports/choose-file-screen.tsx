import { describeFileProblem, type FileProblem, MAX_IMPORT_BYTES } from '@childminder/core/import-tables';
import { type Books, booksOf } from '@childminder/core/records';
import type { Result } from '@childminder/core/result';
import { type ReactNode, useState } from 'react';
import { useStore } from '@/data';
import { pickFile } from '@/platform/pick-file';
import type { PickedFile } from '@/platform/pick-file.types';
import { Button, Notice, Screen, useLanguage, useText } from '@/ui';
import { PastImportRows } from './past-import-rows';
import { importText } from './text';

interface ChooseFileScreenProps<Value> {
  readonly title: string;
  /** Gets her books of all years. */
  readonly read: (file: PickedFile, books: Books) => Promise<Result<Value, FileProblem>>;
  readonly onRead: (value: Value) => void;
  readonly children: ReactNode;
}

export function ChooseFileScreen<Value>({
  title,
  read,
  onRead,
  children,
}: ChooseFileScreenProps<Value>): ReactNode {
  const t = useText(importText);
  const store = useStore();
  const language = useLanguage();
  const [isReading, setReading] = useState(false);
  const [problem, setProblem] = useState<string>();
  const refuse = (cause: FileProblem): void =>
    setProblem(`${describeFileProblem(cause, language)} ${t.nothingImported}`);

  const choose = async (): Promise<void> => {
    // Banks give their files all sorts of types, so the picker offers everything.
    // Her books load while she looks for the file.
    const [picked, records] = await Promise.all([
      pickFile({ maxBytes: MAX_IMPORT_BYTES }),
      store.allRecords(),
    ]);
    if (!picked.ok) return picked.problem === 'cancelled' ? undefined : refuse({ code: picked.problem });

    setProblem(undefined);
    setReading(true);
    // The reader is fetched on first use, which fails offline if the web app was not yet stored whole.
    const outcome = await read(picked.value, booksOf(records)).catch(() => undefined);
    setReading(false);
    if (!outcome) setProblem(t.readerMissing);
    else if (outcome.ok) onRead(outcome.value);
    else refuse(outcome.problem);
  };

  return (
    <Screen title={title} footer={<Button label={isReading ? t.reading : t.chooseFile} onPress={choose} />}>
      {problem && <Notice tone="danger" text={problem} />}
      {children}
      <PastImportRows />
    </Screen>
  );
}
