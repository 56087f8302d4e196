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
}

/** Reads in small steps, so that one device's first sync does not hold up the others. */
export async function pullChanges(
  db: Database,
  { userId, afterRevision, headRevision, limit }: Range,
): Promise<{ rows: RecordRow[]; reachedRevision: number }> {
  const rows: RecordRow[] = [];
  let reachedRevision = afterRevision;
  let characters = 0;

  while (reachedRevision < headRevision && rows.length < limit && characters < FULL_PAGE_CHARACTERS) {
    if (rows.length > 0) await letOthersRun();
    const step = await db
      .selectFrom('records')
      .select(RECORD_COLUMNS)
      .where('user_id', '=', userId)
      .where('revision', '>', reachedRevision)
      .where('revision', '<=', headRevision)
      .orderBy('revision')
      .limit(Math.min(ROWS_PER_READ, limit - rows.length))
      .execute();
    rows.push(...step);
    for (const { body } of step) characters += body.length;
    // Nothing left means that the rest has been rewritten meanwhile; it now lies past this head.
    reachedRevision = step.at(-1)?.revision ?? headRevision;
  }
  return { rows, reachedRevision };
}
