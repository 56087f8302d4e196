import { randomUUID } from 'node:crypto';
import { makeTrip } from '@childminder/core/mileage';
import type { AnyRecord, Receipt } from '@childminder/core/records';
import { anImage, aPdf, sidewaysPhoto } from '../../apps/server/src/uploads/testing/files';
import { aChild, anEntry } from '../../packages/core/src/hours/testing/care-records';
import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { type Account, profileFor } from './account';

export const ACCOUNTANT = 'boekhouder@example.nl';

const child = aChild({ name: 'Łucja Şahin', parentName: 'Familie Şahin' });

/** €30,000 in, €1,234.50 and half of €80 out, and 25 km at €0.23: a profit of €28,719.75. */
export function herYear(
  profile: object = { accountantEmail: ACCOUNTANT, taxNumber: 'NL001234567B01' },
): AnyRecord[] {
  return [
    profileFor(2026, { displayName: 'Ayşe Doğan', ...profile }),
    child,
    anEntry('2026-05-04 08:00-13:30', child),
    anIncome({ date: '2026-01-01', amountCents: 3_000_000, counterparty: 'Bureau De Zon' }),
    anExpense({ id: 'cot', date: '2026-02-03', amountCents: 123_450, description: 'Crèchebed; "groot"' }),
    anExpense({
      id: 'phone',
      date: '2026-03-04',
      amountCents: 8000,
      categoryId: 'phone',
      businessSharePct: 50,
      description: '=1+1',
      counterparty: '<b>KPN</b> & co',
    }),
    makeTrip(
      'trip',
      { date: '2026-04-05', from: 'Thuis', to: 'Bos', purpose: 'Uitje', km: 12.5, returnTrip: true },
      23,
    ),
  ];
}

/** The form is written out, because in a phone test `FormData` is React Native's. */
function upload({ server, token }: Account, id: string, bytes: Uint8Array): Promise<Response> {
  const part = `--${id}\r\nContent-Disposition: form-data; name=`;
  const opening = `${part}"receiptId"\r\n\r\n${id}\r\n${part}"file"; filename="bon"\r\n\r\n`;
  const { fetch } = globalThis.testHost ?? globalThis;
  return fetch(`${server.url}/uploads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': `multipart/form-data; boundary=${id}` },
    body: Buffer.concat([Buffer.from(opening), bytes, Buffer.from(`\r\n--${id}--\r\n`)]),
  });
}

/** As another device of hers would. Without bytes, the file never reaches the server. */
export async function addReceipt(
  account: Account,
  fields: Pick<Receipt, 'date' | 'mimeType' | 'linkedId'>,
  bytes?: Uint8Array,
): Promise<void> {
  const id = randomUUID();
  await account.add([{ id, kind: 'receipt', sizeBytes: bytes?.length ?? 1, ...fields }]);
  if (!bytes) return;
  const response = await upload(account, id, bytes);
  if (!response.ok) throw new Error(`The upload was refused: ${await response.text()}`);
}

/** B001 is a JPEG that lies on its side, with red on top once upright. B002 is a PNG, B003 a PDF of two pages. */
export async function addReceipts(account: Account): Promise<void> {
  await addReceipt(
    account,
    { date: '2026-02-03', mimeType: 'image/jpeg', linkedId: 'cot' },
    await sidewaysPhoto(),
  );
  await addReceipt(account, { date: '2026-02-20', mimeType: 'image/png' }, await anImage().png().toBuffer());
  await addReceipt(
    account,
    { date: '2026-03-04', mimeType: 'application/pdf', linkedId: 'phone' },
    await aPdf([['Voorkant'], ['Achterkant']]),
  );
}
