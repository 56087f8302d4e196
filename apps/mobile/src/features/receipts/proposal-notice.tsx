import { type Proposal, proposedValues, type ReceiptFormValues } from '@childminder/core/receipts';
import type { Receipt } from '@childminder/core/records';
import { useFormikContext } from 'formik';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { answerTo, useJobContext } from '@/data';
import { Notice, useLanguage, useText } from '@/ui';
import { receiptsText } from './text';
import { useUploadJob } from './use-uploads';

/** Has the server read the receipt once it is uploaded, and fills in what she has left open. */
export function ProposalNotice({ receipt }: { readonly receipt: Receipt }): ReactNode {
  const t = useText(receiptsText).reading;
  const language = useLanguage();
  const { uploadApi } = useJobContext();
  const { touched, setValues } = useFormikContext<ReceiptFormValues>();
  const job = useUploadJob(receipt.id);
  const isUploaded = !job;
  const [reading, setReading] = useState<Proposal | 'failed'>();

  const fillIn = useEffectEvent((proposal: Proposal) => {
    // A field that she is in may get her first key at any moment.
    const open = {
      ...proposal,
      ...(touched.amount && { totalCents: null }),
      ...(touched.shop && { shop: null }),
    };
    void setValues((values) => ({ ...values, ...proposedValues(open, { receipt, values, language }) }));
  });

  useEffect(() => {
    if (!isUploaded) return;
    const leaving = new AbortController();
    const request = { params: { path: { receiptId: receipt.id } }, signal: leaving.signal };
    void answerTo(uploadApi.GET('/uploads/{receiptId}/reading', request)).then((answer) => {
      if (leaving.signal.aborted) return;
      setReading(answer.ok ? answer.value : 'failed');
      if (answer.ok) fillIn(answer.value);
    });
    return () => leaving.abort();
  }, [isUploaded, receipt.id, uploadApi]);

  // Without a connection she types, as the card above explains.
  if (reading === 'failed' || job?.failures || job?.problem) return null;
  if (!reading) return <Notice text={t.busy} />;
  if (reading.totalCents === null) return <Notice text={t.noTotal} />;
  return reading.date === null && receipt.undated ? (
    <Notice tone="warning" text={t.noDate} />
  ) : (
    <Notice text={t.read} />
  );
}
