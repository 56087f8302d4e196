import { expect, test } from 'vitest';
import { aReceipt } from '../receipts/testing/receipts';
import { MAX_MAIL_BYTES, photoBudget } from '.';

function shrinkAll(
  photos: number,
  bytesPerPixel: number,
  pdfBytes = 1,
): { bytes: number; fewestPixels: number } {
  const budget = photoBudget([
    aReceipt({ mimeType: 'application/pdf', sizeBytes: pdfBytes }),
    ...Array(photos).fill(aReceipt({ mimeType: 'image/jpeg', sizeBytes: 900_000 })),
  ]);
  const outcome = { bytes: pdfBytes, fewestPixels: Infinity };
  for (let photo = 0; photo < photos; photo++) {
    const { maxPixels } = budget.next();
    const bytes = new Uint8Array(maxPixels * bytesPerPixel);
    budget.spend({ bytes, width: maxPixels, height: 1 });
    outcome.bytes += bytes.length;
    outcome.fewestPixels = Math.min(outcome.fewestPixels, maxPixels);
  }
  return outcome;
}

test('a few photos keep their detail', () => {
  expect(shrinkAll(20, 0.1).fewestPixels).toBe(2_000_000);
});

test.each([
  [300, 0.09, 1],
  [100, 0.2, 1],
  [100, 0.09, 10_000_000],
])(
  '%i photos at %f bytes a pixel fit in a mail beside %i bytes of PDF',
  (photos, bytesPerPixel, pdfBytes) => {
    expect(shrinkAll(photos, bytesPerPixel, pdfBytes).bytes).toBeLessThan(MAX_MAIL_BYTES);
  },
);

test('photos stay legible when they cannot fit', () => {
  expect(shrinkAll(1000, 0.1).fewestPixels).toBe(600_000);
});
