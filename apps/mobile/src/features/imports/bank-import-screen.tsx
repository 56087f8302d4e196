import {
  applyReview,
  type Choices,
  type Review,
  type ReviewContext,
  startReview,
} from '@childminder/core/bank-review';
import type { FileProblem } from '@childminder/core/import-tables';
import type { Books } from '@childminder/core/records';
import { accept, type Result } from '@childminder/core/result';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { deviceValue, useStore } from '@/data';
import type { PickedFile } from '@/platform/pick-file.types';
import { EmptyState, Notice, reportWrite, useGo, useLanguage, useText, useToday } from '@/ui';
import { BankReviewScreen } from './bank-review-screen';
import { ChooseFileScreen } from './choose-file-screen';
import { ImportDoneScreen, type Imported } from './import-done-screen';
import { writeImport } from './past-imports';
import { bankText } from './text';

/** Whom she pays privately is nobody's business, so this never syncs. */
const privateParties = deviceValue<readonly string[]>('private-parties', []);

interface OpenFile {
  readonly name: string;
  readonly review: Review;
  readonly context: ReviewContext;
  readonly warnings: readonly string[];
}

export function BankImportScreen(): ReactNode {
  const t = useText(bankText);
  const go = useGo();
  const store = useStore();
  const today = useToday();
  const language = useLanguage();
  const [file, setFile] = useState<OpenFile>();
  const [choices, setChoices] = useState<Choices>(new Map());
  const [imported, setImported] = useState<Imported>();

  const read = async ({ name, bytes }: PickedFile, books: Books): Promise<Result<OpenFile, FileProblem>> => {
    const { describeBankWarning, readBankFile } = await import('@/platform/file-tools');
    const bank = await readBankFile(bytes);
    if (!bank.ok) return bank;

    const context = { books, privateParties: store.device.get(privateParties), today, language };
    const warnings = bank.value.warnings.map((warning) => describeBankWarning(warning, language));
    return accept({ name, review: startReview(bank.value.transactions, context), context, warnings });
  };

  const book = async ({ name, review, context }: OpenFile): Promise<void> => {
    const { added, matched, privateParties: learned } = applyReview(review.items, choices, context);
    const result = await writeImport(
      { name, day: today, save: [...added, ...matched], books: context.books },
      store,
    );
    if (!reportWrite(result) || !result.ok) return;

    await store.device.set(privateParties, learned);
    const undo: Imported['undo'] = async () => {
      const undone = await result.value.undo();
      if (undone.ok) await store.device.set(privateParties, context.privateParties);
      return undone;
    };
    if (added.length + matched.length > 0) setImported({ added, matchedCount: matched.length, undo });
    else go.back();
  };

  if (imported) return <ImportDoneScreen imported={imported} onUndone={() => setImported(undefined)} />;
  if (file)
    return <BankReviewScreen {...file} choices={choices} onChoose={setChoices} onBook={() => book(file)} />;
  return (
    <ChooseFileScreen title={t.title} read={read} onRead={setFile}>
      <EmptyState icon={Landmark} title={t.introTitle} text={t.intro} />
      <Notice text={t.privacy} />
    </ChooseFileScreen>
  );
}
