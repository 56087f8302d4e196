import { hash } from 'node:crypto';
import { accept, type Result, refuse } from '@childminder/core/result';
import { sql } from 'kysely';
import type { Database } from '../database/database';

/** So many uses per window, counted in the database so that all instances share the count. */
export interface Allowance {
  readonly key: string;
  readonly max: number;
  readonly windowMs: number;
}

function hashKey({ key }: Allowance): string {
  return hash('sha256', key, 'base64url');
}

/** Takes one use from each in turn, and stops at the first that is used up. */
export async function spend(
  db: Database,
  allowances: readonly Allowance[],
  nowMs: number,
): Promise<Result<undefined, { retryAfterMs: number }>> {
  for (const allowance of allowances) {
    const hasLapsed = sql`rate_counters.resets_at_ms <= ${nowMs}`;
    const counter = await db
      .insertInto('rate_counters')
      .values({ key_hash: hashKey(allowance), used: 1, resets_at_ms: nowMs + allowance.windowMs })
      .onConflict((conflict) =>
        conflict.column('key_hash').doUpdateSet({
          used: sql`case when ${hasLapsed} then 1 else rate_counters.used + 1 end`,
          resets_at_ms: sql`case when ${hasLapsed} then excluded.resets_at_ms else rate_counters.resets_at_ms end`,
        }),
      )
      .returning(['used', 'resets_at_ms'])
      .executeTakeFirstOrThrow();
    if (counter.used > allowance.max) return refuse({ retryAfterMs: counter.resets_at_ms - nowMs });
  }
  return accept(undefined);
}

export async function refund(db: Database, allowances: readonly Allowance[]): Promise<void> {
  for (const allowance of allowances) {
    await db
      .updateTable('rate_counters')
      .set((eb) => ({ used: eb('used', '-', 1) }))
      .where('key_hash', '=', hashKey(allowance))
      .execute();
  }
}

export async function forgetLapsedCounters(db: Database, nowMs: number): Promise<void> {
  await db.deleteFrom('rate_counters').where('resets_at_ms', '<=', nowMs).execute();
}
