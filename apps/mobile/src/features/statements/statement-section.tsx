import { payerOf } from '@childminder/core/children';
import type { Books } from '@childminder/core/records';
import {
  hasTakenNumber,
  invoiceNumber,
  invoiceReport,
  invoicesFor,
  paymentStateOf,
  type Statement,
  statementReport,
  totalCentsOf,
} from '@childminder/core/statements';
import type { ReactNode } from 'react';
import { useProfile } from '@/data';
import { Block, Button, Columns, Notice, Row, Section, useFormat, useGo, useText } from '@/ui';
import { useSharePdf } from '@/ui/use-share-pdf';
import { statementsText } from './text';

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

  const button = (label: string, onPress: () => unknown): ReactNode => (
    <Button look="secondary" label={label} spokenLabel={t.forChild(label, child.name)} onPress={onPress} />
  );
  const makeInvoice = (): void => go.to('InvoiceForm', { childId: child.id, month });
  const outdated = (text: string): ReactNode => (
    <Notice
      tone="warning"
      text={text}
      action={amountCents > 0 ? { label: t.newInvoice, onPress: makeInvoice } : undefined}
    />
  );

  return (
    <Section>
      <Row
        strong
        title={child.name}
        value={cents(amountCents)}
        subtitle={[payerOf(child), state].filter(Boolean).join(' · ')}
      />
      <Block>
        {invoice &&
          totalCentsOf(invoice.lines) !== amountCents &&
          outdated(t.changed(invoiceNumber(invoice)))}
        {invoice && hasTakenNumber(invoice, books.invoice) && outdated(t.numberTaken(invoiceNumber(invoice)))}
        <Columns>
          {button(t.statement, () => sharePdf(statementReport(statement, profile, language)))}
          {invoice &&
            button(t.invoice(invoiceNumber(invoice)), () =>
              sharePdf(invoiceReport(invoice, books.invoice, language)),
            )}
          {!invoice && !child.bureau && amountCents > 0 && button(t.makeInvoice, makeInvoice)}
        </Columns>
      </Block>
    </Section>
  );
}
