import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** The size of each photo in a PDF, and whether its top is red. */
export async function photosIn(bytes: Uint8Array): Promise<{ size: string; isRedOnTop: boolean }[]> {
  const objects = (await PDFDocument.load(bytes)).context.enumerateIndirectObjects();
  const jpegs = objects.flatMap(([, object]) =>
    object instanceof PDFRawStream && object.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode')
      ? [object.contents]
      : [],
  );
  return Promise.all(
    jpegs.map(async (jpeg) => {
      const { data, info } = await sharp(Buffer.from(jpeg)).raw().toBuffer({ resolveWithObject: true });
      const [red = 0, green = 0] = data.subarray((info.width - 1) * info.channels);
      return { size: `${info.width}x${info.height}`, isRedOnTop: red > 200 && green < 60 };
    }),
  );
}
