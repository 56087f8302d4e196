import { totalCents } from '@childminder/core/amounts';
import { businessProblemText } from '@childminder/core/business-details';
import { addMonths } from '@childminder/core/dates';
import { looksPaid, possiblePayouts } from '@childminder/core/hours';
import {
  type InvoiceDetails,
  invoiceForm,
  invoiceFormValues,
  invoiceNumber,
  invoiceReport,
  issueInvoice,
  statementsOf,
  unbookedPartOf,
} from '@childminder/core/parent-statements';
import type { WriteResult } from '@childminder/core/records';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useProfile, useStore } from '@/data';
import { useBooksFor } from '@/features/hours/use-books-for';
import {
  EmptyState,
  EntryForm,
  Row,
  Screen,
  type ScreenProps,
  Section,
  SwitchField,
  showToast,
  TextField,
  useFormat,
  useText,
  useToday,
} from '@/ui';
import { useSharePdf } from '@/ui/use-share-pdf';
import { statementsText } from './text';
import { useMonth } from './use-month';

function InvoiceFields(): ReactNode {
  const t = useText(statementsText);
  return (
    <>
      <TextField name="parentName" label={t.parentName} autoCapitalize="words" />
      <TextField name="parentAddress" label={t.parentAddress} multiline />
      <TextField name="name" label={t.name} autoCapitalize="words" autoComplete="name" />
      <TextField name="address" label={t.address} multiline />
      <TextField name="iban" label={t.iban} autoCapitalize="characters" autoCorrect={false} />
      <TextField name="chamberOfCommerceNumber" label={t.chamberNumber} inputMode="numeric" />
    </>
  );
}

export function InvoiceFormScreen({ route }: ScreenProps<'InvoiceForm'>): ReactNode {
  const t = useText(statementsText);
  const problems = useText(businessProblemText);
  const format = useFormat();
  const today = useToday();
  const store = useStore();
  const profile = useProfile();
  const sharePdf = useSharePdf();
  const month = useMonth(route.params?.month);
  // December is paid in the next year.
  const books = useBooksFor({ from: `${month}-01`, to: `${addMonths(month, 1)}-01` });
  const statement = statementsOf(books, month).find(({ child }) => child.id === route.params?.childId);
  if (!statement || statement.amountCents === 0) {
    return (
      <Screen title={t.makeInvoice}>
        <EmptyState icon={FileText} title={t.emptyTitle} text={t.emptyText} />
      </Screen>
    );
  }

  const unbooked = unbookedPartOf(statement, books, today);
  const paidCents = unbooked ? totalCents(possiblePayouts([unbooked], books)) : 0;
  const booksHours = !unbooked || !looksPaid(unbooked, books);

  const save = async (details: InvoiceDetails): Promise<WriteResult> => {
    const { language } = format;
    const { invoice, change } = issueInvoice({ statement, details, books, profile, today, language });
    const written = await store.write(change);
    const share = {
      label: t.share,
      onPress: () => sharePdf(invoiceReport(invoice, books.invoice, language)),
    };
    if (written.ok) showToast(t.made(invoiceNumber(invoice)), share);
    return written;
  };

  return (
    <EntryForm
      title={t.makeInvoice}
      submitLabel={t.makeInvoice}
      initialValues={{ ...invoiceFormValues(statement.child, profile, books.invoice), booksHours }}
      schema={invoiceForm}
      problems={problems}
      onSave={save}
    >
      <Section note={paidCents > 0 ? undefined : t.formNote}>
        <Row
          strong
          title={statement.child.name}
          subtitle={format.month(month)}
          value={format.cents(statement.amountCents)}
        />
        {paidCents > 0 && (
          <SwitchField name="booksHours" label={t.booksHours} hint={t.maybePaid(format.cents(paidCents))} />
        )}
      </Section>
      <InvoiceFields />
    </EntryForm>
  );
}
