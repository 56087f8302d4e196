import { yearOf } from '@childminder/core/dates';
import { type AnyRecord, filingDay, isKnownKind } from '@childminder/core/records';
import type { WireRecord } from '@childminder/core/sync';
import { type Kysely, sql } from 'kysely';

const ROWS_PER_STEP = 1000;

/** For a record that has passed its check. Null for a standing one, and for a kind from a newer app. */
export function filingYear(record: WireRecord): number | null {
  const day = isKnownKind(record.kind) ? filingDay(record as AnyRecord) : undefined;
  return day ? yearOf(day) : null;
}

interface Row {
  readonly user_id: string;
  readonly id: string;
  readonly body: string;
}

/** Gives each living record its year, a few at a time. */
export async function fileStoredRecords<Tables>(db: Kysely<Tables>): Promise<void> {
  for (let after = ['', '']; ; ) {
    const { rows } = await sql<Row>`
      select user_id, id, body from records
      where (user_id, id) > (${sql.join(after)}) and deleted = 0
      order by user_id, id limit ${ROWS_PER_STEP}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    after = [last.user_id, last.id];
    const years = rows.map(
      ({ user_id, id, body }) => sql`(${user_id}, ${id}, cast(${filingYear(JSON.parse(body))} as integer))`,
    );
    await sql`
      update records set filed_year = filed.column3 from (values ${sql.join(years)}) as filed
      where user_id = filed.column1 and id = filed.column2`.execute(db);
  }
}
