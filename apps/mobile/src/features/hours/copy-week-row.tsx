import { sumBy } from '@childminder/core/amounts';
import { addDays, type DayRange } from '@childminder/core/dates';
import { copyLastWeek } from '@childminder/core/hours';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useStore } from '@/data';
import { confirm, Row, reportWrite, showToast, useFormat, useText } from '@/ui';
import { hoursText } from './text';
import { loadBooksFor } from './use-books-for';

export function CopyWeekRow({ week }: { readonly week: DayRange }): ReactNode {
  const t = useText(hoursText);
  const format = useFormat();
  const store = useStore();

  const copy = async (): Promise<void> => {
    const books = await loadBooksFor(store, { from: addDays(week.from, -7), to: week.to });
    const { entries, skippedCount } = copyLastWeek(week, books);
    if (entries.length === 0) return showToast(skippedCount > 0 ? t.copy.nothingNew : t.copy.nothing);

    const adds = t.copy.adds(entries.length, format.cents(sumBy(entries, ({ amountCents }) => amountCents)));
    const text = skippedCount > 0 ? `${adds} ${t.copy.skips(skippedCount)}` : adds;
    if (await confirm({ title: t.copy.question, text, confirmLabel: t.copy.confirm })) {
      reportWrite(await store.write({ save: entries }), t.confirmed(entries.length));
    }
  };
  return <Row icon={Copy} title={t.copy.title} onPress={copy} />;
}
