import { totalCents } from '@childminder/core/amounts';
import { payerOf } from '@childminder/core/children';
import type { Language } from '@childminder/core/language';
import {
  hasTakenNumber,
  invoiceNumber,
  invoiceReport,
  invoicesFor,
  paymentStateOf,
  type Statement,
  statementReport,
} from '@childminder/core/parent-statements';
import type { Books, Invoice } from '@childminder/core/records';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useProfile } from '@/data';
import { Block, type IconShape, Notice, Row, Section, useFormat, useGo, useText } from '@/ui';
import { useSharePdf } from '@/ui/use-share-pdf';
import { statementsText } from './text';

/** Why the month's invoice no longer stands, if it does not. */
function invoiceWarning(
  invoice: Invoice,
  statement: Statement,
  all: readonly Invoice[],
  language: Language,
): string | undefined {
  const t = statementsText[language];
  if (totalCents(invoice.lines) !== statement.amountCents) return t.changed(invoiceNumber(invoice));
  return hasTakenNumber(invoice, all) ? t.numberTaken(invoiceNumber(invoice)) : undefined;
}

export function StatementSection({
  statement,
  books,
}: {
  readonly statement: Statement;
  readonly books: Books;
}): ReactNode {
  const t = useText(statementsText);
  const { language, cents } = useFormat();
  const go = useGo();
  const profile = useProfile();
  const sharePdf = useSharePdf();
  const { child, month, amountCents } = statement;
  const invoice = invoicesFor(statement, books.invoice).at(-1);
  const state = amountCents > 0 && t.states[paymentStateOf(statement, books)];

  const action = (icon: IconShape, title: string, onPress: () => void): ReactNode => (
    <Row
      icon={icon}
      title={title}
      control={{ 'aria-label': t.forChild(title, child.name) }}
      onPress={onPress}
    />
  );
  const makeInvoice = (): void => go.to('InvoiceForm', { childId: child.id, month });
  const warning = invoice && invoiceWarning(invoice, statement, books.invoice, language);

  return (
    <Section>
      <Row
        strong
        title={child.name}
        value={cents(amountCents)}
        subtitle={[payerOf(child), state].filter(Boolean).join(' · ')}
      />
      {action(CalendarClock, t.statement, () => sharePdf(statementReport(statement, profile, language)))}
      {invoice &&
        action(FileText, t.invoice(invoiceNumber(invoice)), () =>
          sharePdf(invoiceReport(invoice, books.invoice, language)),
        )}
      {warning && (
        <Block>
          <Notice tone="warning" text={warning} />
        </Block>
      )}
      {amountCents > 0 &&
        (warning || (!invoice && !child.bureau)) &&
        action(FilePlus, invoice ? t.newInvoice : t.makeInvoice, makeInvoice)}
    </Section>
  );
}
