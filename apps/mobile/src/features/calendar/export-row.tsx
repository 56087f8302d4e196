import { agendaByDay } from '@childminder/core/calendar';
import { yearRange } from '@childminder/core/dates';
import { fileNameOf } from '@childminder/core/report-layout';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { HoursBooks } from '@/features/hours/use-books-for';
import type { OutgoingFile } from '@/platform/share.types';
import { Row, Section, useLanguage, useText } from '@/ui';
import { useShareFile } from '@/ui/use-share-pdf';
import { calendarText } from './text';

export function ExportRow({ year, books }: { readonly year: number; readonly books: HoursBooks }): ReactNode {
  const t = useText(calendarText);
  const language = useLanguage();
  const share = useShareFile();

  const makeFile = async (): Promise<OutgoingFile> => {
    const { toICalendar } = await import('@childminder/core/icalendar');
    const items = [...agendaByDay(books, yearRange(year)).values()].flat();
    const content = toICalendar(items, { language, children: books.child }, Date.now());
    return { name: fileNameOf([t.title, year], 'ics'), mimeType: 'text/calendar', content };
  };

  return (
    <Section note={t.exportHint}>
      <Row icon={Share} title={t.exportYear(year)} onPress={() => share(makeFile)} />
    </Section>
  );
}
