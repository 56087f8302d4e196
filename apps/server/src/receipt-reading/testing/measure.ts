// Prints how well receipts are read: tsx measure.ts [COUNT [SEED]] for generated photos, or tsx measure.ts FOLDER
// for a folder whose manifest.json lists {file, expected: {date, totalCents, shop}}.
import fc from 'fast-check';
import { openSandbox } from '../sandbox';
import { circumstances, photograph } from './photograph';
import { printedReceipt } from './printed-receipts';
import { labelledSamples, score } from './score';

const [what = '60', seed = '1'] = process.argv.slice(2);
const samples = Number(what)
  ? fc
      .sample(fc.noBias(fc.tuple(printedReceipt, circumstances)), {
        seed: Number(seed),
        numRuns: Number(what),
      })
      .map(([expected, scene]) => ({
        name: JSON.stringify(scene),
        expected,
        load: () => photograph(expected.lines, scene),
      }))
  : labelledSamples(what);

const sandbox = openSandbox();
const { misses, ...counts } = await score(sandbox, samples).finally(sandbox.close);
console.log(misses.join('\n'));
console.log(counts);
