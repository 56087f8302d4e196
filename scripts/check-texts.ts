import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { execa } from 'execa';
import { type Node, type ObjectProperty, parseSync, Visitor } from 'oxc-parser';

// The type checker finds a missing translation; this finds one that nothing shows. It goes by names, so it misses
// a phrase that shares its name with something else that its readers use.

interface SourceFile {
  readonly path: string;
  /** Each dictionary's name, and the keys that lead to each of its phrases and groups. */
  readonly dictionaries: Map<string, string[][]>;
  readonly imports: Set<string>;
  /** Names that it reads from an object. */
  readonly reads: Set<string>;
  /** Strings, and the keys of its own objects: what a phrase can be looked up by. */
  readonly codes: Set<string>;
}

function nameOf(key: Node): string {
  if (key.type === 'Identifier') return key.name;
  return key.type === 'Literal' ? String(key.value) : '';
}

function propertiesOf(node: Node | undefined): ObjectProperty[] {
  if (node?.type === 'TSSatisfiesExpression') return propertiesOf(node.expression);
  if (node?.type !== 'ObjectExpression') return [];
  return node.properties.filter((one): one is ObjectProperty => one.type === 'Property' && !one.computed);
}

function keyPaths(node: Node | undefined, parents: readonly string[] = []): string[][] {
  return propertiesOf(node).flatMap(({ key, value }) => {
    const path = [...parents, nameOf(key)];
    return [path, ...keyPaths(value, path)];
  });
}

function readSource(path: string): SourceFile {
  const file: SourceFile = {
    path,
    dictionaries: new Map(),
    imports: new Set(),
    reads: new Set(),
    codes: new Set(),
  };
  let dictionaryEnd = 0;
  const addCode = (node: Node): unknown => node.start >= dictionaryEnd && file.codes.add(nameOf(node));

  new Visitor({
    VariableDeclarator: ({ id, init }) => {
      if (init?.type !== 'CallExpression' || nameOf(init.callee) !== 'defineText') return;
      const dutch = propertiesOf(init.arguments[0]).find(({ key }) => nameOf(key) === 'nl');
      file.dictionaries.set(nameOf(id), keyPaths(dutch?.value));
      dictionaryEnd = init.end;
    },
    ImportSpecifier: ({ imported }) => file.imports.add(nameOf(imported)),
    MemberExpression: ({ property }) => file.reads.add(nameOf(property)),
    ObjectPattern: ({ properties }) => {
      for (const one of properties) if (one.type === 'Property') file.reads.add(nameOf(one.key));
    },
    ObjectExpression: (node) => propertiesOf(node).map(({ key }) => addCode(key)),
    Literal: addCode,
  }).visit(parseSync(path, readFileSync(path, 'utf8')).program);
  return file;
}

const { stdout: paths } = await execa({ lines: true })`git ls-files apps/**.ts apps/**.tsx packages/**.ts`;
const files = paths.filter((path) => !/\.test\.|\/testing\//.test(path)).map(readSource);
const codes = new Set(files.flatMap((file) => [...file.codes]));

function unusedPhrases(folder: string, name: string, phrases: readonly string[][]): string[] {
  // Platform modules may not import a dictionary, and are handed their words.
  const readers = files.filter(
    ({ path, imports }) => imports.has(name) || path.startsWith(`${folder}/`) || path.includes('/platform/'),
  );
  const isUsed = (key: string): boolean => codes.has(key) || readers.some(({ reads }) => reads.has(key));
  return phrases.filter((keys) => !isUsed(keys.at(-1) ?? '')).map((keys) => keys.join('.'));
}

const dictionaries = files.flatMap(({ path, dictionaries }) =>
  [...dictionaries].map(([name, phrases]) => ({ path, unused: unusedPhrases(dirname(path), name, phrases) })),
);
const faulty = dictionaries.filter(({ unused }) => unused.length > 0);

for (const { path, unused } of faulty) console.error(`${path}: nothing shows ${unused.join(', ')}`);
console.log(`${dictionaries.length} dictionaries checked, ${faulty.length} with unused phrases`);
if (faulty.length > 0 || dictionaries.length === 0) process.exitCode = 1;
