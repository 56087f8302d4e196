import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import * as z from 'zod';
import { taxTableSchema } from '../packages/core/src/tax/table';

// Node, Metro and Jest share no way to import a whole folder, so this writes the list of imports for them.

const FOLDER = new URL('../packages/core/src/tax/tables/', import.meta.url);
const INDEX = new URL('index.ts', FOLDER);

function checkedYear(fileName: string): number {
  try {
    const { year } = taxTableSchema.parse(JSON.parse(readFileSync(new URL(fileName, FOLDER), 'utf8')));
    if (fileName !== `${year}.json`) throw new Error(`it holds the year ${year}`);
    return year;
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    console.error(`The tax table ${fileName} cannot be used: ${reason}`);
    process.exit(1);
  }
}

const years = readdirSync(FOLDER)
  .filter((fileName) => fileName.endsWith('.json'))
  .sort()
  .map(checkedYear);

const source = `// Written by scripts/list-tax-tables.ts from the files in this folder.
import type { TaxTable } from '../table';
${years.map((year) => `import table${year} from './${year}.json' with { type: 'json' };`).join('\n')}

// biome-ignore format: one year to a line
export const BUNDLED_TABLES: readonly TaxTable[] = [
${years.map((year) => `  table${year},`).join('\n')}
];
`;

// Rewriting an unchanged file would make the builds look stale.
if (readFileSync(INDEX, 'utf8') !== source) writeFileSync(INDEX, source);
