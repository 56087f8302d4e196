import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readZip } from '.';
import { fileOf, zipOf } from './testing/in-memory';

const MAX_BYTES = 1_000_000;

async function contentsOf(zip: Uint8Array): Promise<(Uint8Array | undefined)[] | undefined> {
  const entries = await readZip(fileOf(zip));
  return entries && Promise.all(entries.map((entry) => entry.read(MAX_BYTES)));
}

test('what is written reads back, here and in another reader', async () => {
  const content = fc.oneof(fc.string({ unit: 'grapheme' }), fc.uint8Array());
  await fc.assert(
    fc.asyncProperty(fc.array(content), async (contents) => {
      const zip = await zipOf(contents.map((content, index) => ({ path: `Doğan/${index}.bin`, content })));
      const expected = contents.map((content) => (typeof content === 'string' ? strToU8(content) : content));
      expect(await contentsOf(zip)).toEqual(expected);
      expect(Object.values(unzipSync(zip))).toEqual(expected);
    }),
  );
});

test('an entry of several slices stays whole', async () => {
  const text = 'Albert Heijn;12,50\n'.repeat(150_000);
  const files = unzipSync(
    await zipOf([
      { path: 'text', content: text },
      { path: 'bytes', content: strToU8(text) },
    ]),
  );
  expect(Object.values(files).map((bytes) => strFromU8(bytes) === text)).toEqual([true, true]);
});

test('a file whose bytes look like ZIP headers stays whole', async () => {
  const inner = await zipOf([{ path: 'inner.txt', content: 'inside' }]);
  expect(await contentsOf(await zipOf([{ path: 'outer.pdf', content: inner }]))).toEqual([inner]);
});

test('a damaged or cut-off ZIP never gives wrong bytes', async () => {
  const text = 'Albert Heijn;12,50\n'.repeat(20);
  const zip = await zipOf([{ path: 'a.csv', content: text }]);
  expect(await readZip(fileOf(zip.subarray(0, -1)))).toBeUndefined();
  for (const [index, byte] of zip.entries()) {
    const [content] = (await contentsOf(zip.with(index, byte ^ 0xff))) ?? [];
    if (content) expect(content).toEqual(strToU8(text));
  }
});

test('an entry that unpacks to more than the limit is not unpacked', async () => {
  expect(await contentsOf(zipSync({ bomb: new Uint8Array(MAX_BYTES + 1) }))).toEqual([undefined]);
});
