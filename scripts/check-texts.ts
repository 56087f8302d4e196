import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { execa } from 'execa';

// The type checker finds a missing translation; this finds one that nothing shows. It reads the formatter's layout.

const DICTIONARY =
  /const (\w+)(?::[^=]+)? = defineText(?:<.*>)?\(\{\n {2}nl: \{\n(.*?)\n {2}\},\n.*?\n\}\);/gs;
const KEY = /^ {4}'?([\w-]+)'?[:,(]/gm;

const { stdout: paths } = await execa({ lines: true })`git ls-files apps/**.ts apps/**.tsx packages/**.ts`;
const files = paths
  .filter((path) => !/\.test\.|\/testing\//.test(path))
  .map((path) => ({ path, source: readFileSync(path, 'utf8') }));
const code = files.map(({ source }) => source.replace(DICTIONARY, '$1'));
const allCode = code.join('\n');

function unusedKeys(path: string, name: string, body: string): string[] {
  const readers = code
    .filter((source, index) => source.includes(name) || files[index]?.path.startsWith(`${dirname(path)}/`))
    .join('\n');
  const isRead = (key: string): boolean => new RegExp(`\\.${key}\\b|[{,]\\s*${key}\\s*[,}]`).test(readers);
  // A phrase for a status or problem is looked up by that code, which then stands quoted somewhere.
  return [...body.matchAll(KEY)]
    .map(([, key = '']) => key)
    .filter((key) => !isRead(key) && !allCode.includes(`'${key}'`));
}

const dictionaries = files.flatMap(({ path, source }) =>
  [...source.matchAll(DICTIONARY)].map(([, name = '', body = '']) => ({
    path,
    unused: unusedKeys(path, name, body),
  })),
);
const faulty = dictionaries.filter(({ unused }) => unused.length > 0);

for (const { path, unused } of faulty) console.error(`${path}: nothing shows ${unused.join(', ')}`);
console.log(`${dictionaries.length} dictionaries checked, ${faulty.length} with unused phrases`);
if (faulty.length > 0 || dictionaries.length === 0) process.exitCode = 1;
