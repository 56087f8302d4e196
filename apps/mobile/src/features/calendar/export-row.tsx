import { agendaByDay } from '@childminder/core/calendar';
import { yearRange } from '@childminder/core/dates';
import type { Books } from '@childminder/core/records';
import { fileNameOf } from '@childminder/core/reports';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { shareFile } from '@/platform/share';
import { Row, Section, showToast, useLanguage, useText } from '@/ui';
import { calendarText } from './text';

export function ExportRow({ year, books }: { readonly year: number; readonly books: Books }): ReactNode {
  const t = useText(calendarText);
  const language = useLanguage();

  const share = async (): Promise<void> => {
    const { toICalendar } = await import('@childminder/core/calendar-file');
    const items = [...agendaByDay(books, yearRange(year)).values()].flat();
    await shareFile({
      name: fileNameOf([t.title, year], 'ics'),
      mimeType: 'text/calendar',
      content: toICalendar(items, { language, children: books.child }, Date.now()),
    });
  };

  return (
    <Section note={t.exportHint}>
      <Row
        icon={Share}
        title={t.exportYear(year)}
        onPress={() => share().catch(() => showToast(t.exportFailed))}
      />
    </Section>
  );
}
