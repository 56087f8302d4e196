import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Database } from './database';

/** Stands in a compiled query for the value of that name. */
class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the queries of every request: building and compiling one takes longer than running it. `build` runs once,
 * on stand-ins, so it may only hand its values to Kysely, and not look at them or make any of its own.
 */
export function compileOnce<Values extends Record<string, string | number>, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<DialectAdapter, CompiledQuery<Row>>();

  function compile(db: Database, names: readonly string[]): CompiledQuery<Row> {
    const slots: object = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
    const query = build(db, slots as Values).compile();
    byDialect.set(db.getExecutor().adapter, query);
    return query;
  }

  return async (db, values) => {
    const query = byDialect.get(db.getExecutor().adapter) ?? compile(db, Object.keys(values));
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
