import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Database } from '../database/database';
import { RECORD_COLUMNS, type RecordRow } from './record-row';

const ROWS_PER_READ = 250;
/** A page ends early once it holds this much, however few records that is. */
const FULL_PAGE_CHARACTERS = 4_000_000;

interface Range {
  readonly userId: string;
  readonly afterRevision: number;
  readonly headRevision: number;
  readonly limit: number;
  readonly year?: number;
}

/** Reads in small steps, so that one device's first sync does not hold up the others. */
export async function pullChanges(
  db: Database,
  { userId, afterRevision, headRevision, limit, year }: Range,
): Promise<{ rows: RecordRow[]; reachedRevision: number }> {
  const rows: RecordRow[] = [];
  let reachedRevision = afterRevision;
  let characters = 0;
  const all = db.selectFrom('records').select(RECORD_COLUMNS).where('user_id', '=', userId);
  const wanted =
    year === undefined ? all : all.where((eb) => eb('filed_year', 'is', null).or('filed_year', '=', year));

  while (reachedRevision < headRevision && rows.length < limit && characters < FULL_PAGE_CHARACTERS) {
    if (rows.length > 0) await letOthersRun();
    const stepSize = Math.min(ROWS_PER_READ, limit - rows.length);
    const step = await wanted
      .where('revision', '>', reachedRevision)
      .where('revision', '<=', headRevision)
      .orderBy('revision')
      .limit(stepSize)
      .execute();
    rows.push(...step);
    for (const { body } of step) characters += body.length;
    // After a short step, the rest is of another year, or has been rewritten and now lies past this head.
    reachedRevision = step[stepSize - 1]?.revision ?? headRevision;
  }
  return { rows, reachedRevision };
}
