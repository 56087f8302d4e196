import type { ReactNode } from 'react';
import { useDeviceValue, useStore } from '@/data';
import { confirm, Row, reportWrite, Section, useFormat, useText } from '@/ui';
import { type PastImport, pastImports, takeBackImport } from './past-imports';
import { importText } from './text';

export function PastImportRows(): ReactNode {
  const t = useText(importText);
  const format = useFormat();
  const store = useStore();
  const imports = useDeviceValue(pastImports);
  if (imports.length === 0) return null;

  const ask = async (past: PastImport): Promise<void> => {
    const question = { title: t.takeBackTitle, text: t.takeBackText(past.name), confirmLabel: t.undo };
    if (await confirm({ ...question, destructive: true }))
      reportWrite(await takeBackImport(past, store), t.undone);
  };

  return (
    <Section title={t.past} note={t.pastNote}>
      {imports.map((past) => (
        <Row
          key={past.id}
          title={past.name}
          subtitle={`${format.day(past.day)} · ${t.bookings(past.bookingCount)}`}
          onPress={() => ask(past)}
        />
      ))}
    </Section>
  );
}
