import type { Receipt } from '../../records';

export function aReceipt(fields: Partial<Receipt> = {}): Receipt {
  return {
    id: 'receipt',
    kind: 'receipt',
    date: '2026-03-10',
    mimeType: 'image/jpeg',
    sizeBytes: 1,
    ...fields,
  };
}
