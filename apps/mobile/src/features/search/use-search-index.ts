import { yearOf } from '@childminder/core/dates';
import type { Language } from '@childminder/core/language';
import { type AnyRecord, type Books, booksOf } from '@childminder/core/records';
import { buildSearchIndex, type SearchIndex } from '@childminder/core/search';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from '@/data';
import { useLanguage, useToday } from '@/ui';
import { searchText } from './text';

interface Progress {
  readonly parts: readonly SearchIndex[];
  readonly isComplete: boolean;
}

/** Each new part takes the place of the one that was read before, so the list does not jump when she comes back. */
async function readParts(
  recordsInParts: AsyncIterable<AnyRecord[]>,
  language: Language,
  { report, isStopped }: { report(update: (before: Progress) => Progress): void; isStopped(): boolean },
): Promise<void> {
  const read: SearchIndex[] = [];
  let standing: Books | undefined;
  for await (const records of recordsInParts) {
    if (isStopped()) return;
    const books = booksOf(records);
    standing ??= books;
    read.push(buildSearchIndex(books, standing, language, searchText[language].kinds));
    report((before) => ({ ...before, parts: [...read, ...before.parts.slice(read.length)] }));
  }
  report((before) => ({ ...before, isComplete: true }));
}

/** Reads the newest first and stops when she leaves. She may change what she found, so coming back reads again. */
export function useSearchIndex(): Progress {
  const store = useStore();
  const language = useLanguage();
  const year = yearOf(useToday());
  const [progress, report] = useState<Progress>({ parts: [], isComplete: false });

  useFocusEffect(
    useCallback(() => {
      let isStopped = false;
      void readParts(store.recordsInParts(year), language, { report, isStopped: () => isStopped });
      return () => {
        isStopped = true;
      };
    }, [store, language, year]),
  );
  return progress;
}
