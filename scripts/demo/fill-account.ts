import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@childminder/api';
import type { Day } from '@childminder/core/dates';
import { sortedBy } from '@childminder/core/lists';
import { linkReceipt } from '@childminder/core/receipts';
import { booksOf, type Expense, type Receipt } from '@childminder/core/records';
import { generateBooks } from './generate-books';
import { pushRecords } from './push-records';
import { drawInvoice, drawTillReceipt, type ReceiptFile } from './receipt-files';

const YEARS = 3;
const RECENT_RECEIPT_COUNT = 40;
const INVOICED_CATEGORIES = ['insurance', 'phone', 'outdoor-play'];

interface Parties {
  readonly childminder: { readonly api: ApiClient; readonly userId: string };
  readonly agent: { readonly api: ApiClient };
}

async function accepted<Data>(request: Promise<{ data?: Data; error?: unknown }>): Promise<Data> {
  const { data, error } = await request;
  if (error) throw new Error(`The server refused a part of the demo: ${JSON.stringify(error)}`);
  return data as Data;
}

async function upload(api: ApiClient, { bytes, mimeType }: ReceiptFile): Promise<string> {
  const receiptId = randomUUID();
  const form = new FormData();
  form.append('receiptId', receiptId);
  form.append('file', new Blob([bytes.slice()], { type: mimeType }), 'bon');
  await accepted(api.POST('/uploads', { body: form as never }));
  return receiptId;
}

async function uploadReceiptOf(api: ApiClient, expense: Expense): Promise<Receipt> {
  const file = await (INVOICED_CATEGORIES.includes(expense.categoryId) ? drawInvoice : drawTillReceipt)(
    expense,
  );
  const id = await upload(api, file);
  return linkReceipt(
    { id, kind: 'receipt', date: expense.date, mimeType: file.mimeType, sizeBytes: file.bytes.length },
    expense,
  );
}

async function holdChat({ childminder, agent }: Parties, shown: Expense): Promise<void> {
  const ask = (body: string, attachmentKey?: string): Promise<unknown> =>
    accepted(childminder.api.POST('/chat/messages', { body: { id: randomUUID(), body, attachmentKey } }));
  const params = { path: { threadId: childminder.userId } };
  const reply = (body: string): Promise<unknown> =>
    accepted(
      agent.api.POST('/support/threads/{threadId}/messages', { params, body: { id: randomUUID(), body } }),
    );

  await ask('Hoi! Moet ik de papieren bon bewaren als ik er een foto van heb gemaakt?');
  await reply('Hoi Marjan, een goed leesbare foto van de hele bon is genoeg. Bewaar die wel zeven jaar.');
  await ask('Is deze duidelijk genoeg?', await upload(childminder.api, await drawTillReceipt(shown)));
  await reply('Ja hoor: de winkel, de datum en het totaal staan er goed op.');
}

/** Everything goes through the HTTP API, as it would from her phone and from the console. */
export async function fillAccount(parties: Parties, today: Day): Promise<void> {
  const { api, userId } = parties.childminder;
  const records = generateBooks({ userId, today, years: YEARS });
  const expenses = sortedBy(booksOf(records).expense, ({ date }) => date).reverse();

  const receipts: Receipt[] = [];
  for (const expense of expenses.filter(({ asset }, index) => asset || index < RECENT_RECEIPT_COUNT)) {
    receipts.push(await uploadReceiptOf(api, expense));
  }
  await pushRecords([...records, ...receipts], (body) => accepted(api.POST('/sync', { body })));
  await holdChat(parties, expenses.find(({ categoryId }) => categoryId === 'toys') as Expense);
}
