import fc from 'fast-check';
import {
  type BulkWriteRow,
  fillWithDefaultSettings,
  type MangoQuery,
  normalizeMangoQuery,
  now,
  prepareQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageInstance,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, test, vi } from 'vitest';
import { sqliteInMemory } from '../testing/node-sqlite';
import { sqliteStorage } from './sqlite-storage';

interface Toy {
  id: string;
  name: string;
  age: number;
  note?: string;
}
type Instance = RxStorageInstance<Toy, unknown, unknown>;

const schema = fillWithDefaultSettings<Toy>({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 10 },
    name: { type: 'string', maxLength: 10 },
    age: { type: 'integer', minimum: 0, maximum: 9, multipleOf: 1 },
    note: { type: 'string' },
  },
  required: ['id', 'name', 'age'],
  indexes: [['age'], ['name', 'age']],
});

let databaseCount = 0;

function open(
  storage: RxStorage<unknown, unknown>,
  databaseName = `toys${databaseCount++}`,
): Promise<Instance> {
  const settings = { databaseInstanceToken: 'test', options: {}, multiInstance: false, devMode: false };
  return storage.createStorageInstance({ databaseName, collectionName: 'toys', schema, ...settings });
}

function documentOf(toy: Toy, _deleted = false): RxDocumentData<Toy> {
  const lwt = now();
  return { ...toy, _deleted, _attachments: {}, _rev: `1-${lwt}`, _meta: { lwt } };
}

const id = fc.constantFrom('a', 'b', 'c', 'd', "o'1", '"', '10', '9');
const name = fc.constantFrom('bal', 'Bal', 'crèche', '007', '7');
const age = fc.integer({ min: 0, max: 9 });
const toy = fc.record(
  { id, name, age, note: fc.string({ unit: 'binary' }) },
  { requiredKeys: ['id', 'name', 'age'], noNullPrototype: true },
);

const condition = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof(
    fc
      .tuple(fc.constantFrom('$eq', '$gt', '$gte', '$lt', '$lte', '$ne'), value)
      .map(([key, it]) => ({ [key]: it })),
    fc.record({ $gte: value, $lt: value }, { noNullPrototype: true }),
    fc.record({ $in: fc.array(value, { maxLength: 3 }) }, { noNullPrototype: true }),
  );
const query = fc.record(
  {
    selector: fc.record(
      { id: condition(id), name: condition(name), age: condition(age) },
      { requiredKeys: [], noNullPrototype: true },
    ),
    sort: fc.constantFrom(
      [{ age: 'asc' }],
      [{ age: 'desc' }],
      [{ name: 'asc' }, { age: 'asc' }],
      [{ id: 'asc' }],
    ),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 4 }),
  },
  { requiredKeys: ['selector'], noNullPrototype: true },
) as fc.Arbitrary<MangoQuery<Toy>>;

const write = fc.record({
  toy,
  deletes: fc.boolean(),
  previous: fc.constantFrom('current', 'current', 'stale', 'none'),
});
const operation = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ writes: fc.uniqueArray(write, { selector: ({ toy }) => toy.id, minLength: 1 }) }),
  },
  { weight: 5, arbitrary: fc.record({ query }) },
  { weight: 2, arbitrary: fc.record({ ids: fc.uniqueArray(id), withDeleted: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ cleanup: fc.constant(true) }) },
);
type Operation = typeof operation extends fc.Arbitrary<infer Value> ? Value : never;

function prepared({ selector, ...rest }: MangoQuery<Toy>) {
  const living = { ...selector, _deleted: { $eq: false } };
  return prepareQuery<Toy>(schema, normalizeMangoQuery<Toy>(schema as never, { ...rest, selector: living }));
}

/** Gives what to do to either storage. */
async function plan(step: Operation, memory: Instance): Promise<(instance: Instance) => Promise<unknown>> {
  if ('query' in step) {
    return async (it) => [
      await it.query(prepared(step.query)),
      (await it.count(prepared({ selector: step.query.selector }))).count,
    ];
  }
  if ('ids' in step) {
    return async (it) => new Set(await it.findDocumentsById(step.ids, step.withDeleted));
  }
  if ('cleanup' in step) return (it) => it.cleanup(0);

  const rows: BulkWriteRow<Toy>[] = [];
  for (const { toy, deletes, previous } of step.writes) {
    const [current] = await memory.findDocumentsById([toy.id], true);
    const known = { current, stale: documentOf(toy), none: undefined }[previous];
    rows.push({ document: documentOf(toy, deletes), previous: known });
  }
  return (it) => it.bulkWrite(structuredClone(rows), 'test');
}

test('answers random operations exactly as RxDB’s memory storage does', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 10, maxLength: 40 }), async (steps) => {
      const [memory, sqlite] = [
        await open(getRxStorageMemory()),
        await open(sqliteStorage(sqliteInMemory()).rxStorage),
      ];
      const [expectedEvents, events] = [memory, sqlite].map((instance) => {
        const heard: unknown[] = [];
        instance.changeStream().subscribe(({ events, checkpoint }) => heard.push({ events, checkpoint }));
        return heard;
      });
      for (const step of steps) {
        const run = await plan(step, memory);
        expect(await run(sqlite)).toEqual(await run(memory));
      }
      expect(events).toEqual(expectedEvents);
      await Promise.all([memory.remove(), sqlite.remove()]);
    }),
    { numRuns: 150 },
  );
});

test('a range is read through its index, without a scan', async () => {
  const driver = sqliteInMemory();
  const toys = await open(sqliteStorage(driver).rxStorage, 'toys');
  const file = driver.files.get('toys.db') as NonNullable<ReturnType<typeof driver.files.get>>;
  const prepare = vi.spyOn(file, 'prepare');
  await toys.query(
    prepared({
      selector: { name: { $eq: 'bal' }, age: { $gte: 2, $lte: 5 } },
      index: ['_deleted', 'name', 'age'],
    }),
  );

  const steps = file.prepare(`EXPLAIN QUERY PLAN ${prepare.mock.lastCall?.[0]}`).all(0, 'bal', 2, 5, -1);
  expect(steps.slice(0, 1)).toMatchObject([
    { detail: expect.stringMatching(/^SEARCH .*\(_deleted=\? AND name=\? AND age>\? AND age<\?\)/) },
  ]);
});

test('rows lie in the order of the first index, and a changed one keeps its place', async () => {
  const driver = sqliteInMemory();
  const toys = await open(sqliteStorage(driver).rxStorage, 'toys');
  const oldest = documentOf({ id: 'a', name: 'bal', age: 9 });
  const youngest = documentOf({ id: 'b', name: 'bal', age: 1 });
  await toys.bulkWrite([{ document: oldest }, { document: youngest }], 'test');
  await toys.bulkWrite([{ previous: youngest, document: documentOf({ ...youngest, name: 'pop' }) }], 'test');

  expect(driver.files.get('toys.db')?.prepare('SELECT id, name FROM "toys-0" ORDER BY rowid').all()).toEqual([
    { id: 'b', name: 'pop' },
    { id: 'a', name: 'bal' },
  ]);
});

test('holds more than one statement’s worth, outlives a restart, and leaves no file when removed', async () => {
  const driver = sqliteInMemory();
  const before = await open(sqliteStorage(driver).rxStorage, 'toys');
  const rows = Array.from({ length: 1234 }, (_, index) => ({
    document: documentOf({ id: `${index}`, name: 'bal', age: 1 }),
  }));
  await before.bulkWrite(rows, 'test');
  await before.close();
  await expect(before.query(prepared({}))).rejects.toThrow('closed');

  const after = await open(sqliteStorage(driver).rxStorage, 'toys');
  expect((await after.count(prepared({}))).count).toBe(1234);
  await after.remove();
  expect(driver.files.size).toBe(0);
});
