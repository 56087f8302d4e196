import { dayAt, timeAt } from '@childminder/core/dates';
import { sortedBy } from '@childminder/core/lists';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { Row, Section, useFormat, useText } from '@/ui';
import { accountantText } from './text';

export function ExportHistory({ year }: { readonly year: number }): ReactNode {
  const t = useText(accountantText);
  const format = useFormat();
  const jobs = useRecords('exportJob').filter((job) => job.year === year);
  if (jobs.length === 0) return null;
  return (
    <Section title={t.history} note={t.historyNote}>
      {sortedBy(jobs, ({ createdAt }) => -Date.parse(createdAt)).map(({ id, createdAt, files, state }) => (
        <Row
          key={id}
          title={`${format.day(dayAt(Date.parse(createdAt)))}, ${timeAt(Date.parse(createdAt))}`}
          subtitle={files.length > 0 ? t.fileCount(files.length) : undefined}
          value={t.states[state]}
        />
      ))}
    </Section>
  );
}
