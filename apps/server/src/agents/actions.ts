import { emailAddress, findOrCreateUser } from '../accounts/users';
import { placeName } from '../cli/terminal';
import type { Database } from '../database/database';
import { openDatabase, requireDatabase } from '../database/open-database';
import { readSettings } from '../settings/settings';

async function withDatabase<Value>(use: (db: Database) => Promise<Value>): Promise<Value> {
  const db = await openDatabase(readSettings());
  return use(db).finally(() => db.destroy());
}

function readAddress(typed: string): string {
  const { data } = emailAddress.safeParse(typed);
  if (!data) throw new Error(`${JSON.stringify(typed)} is not an e-mail address`);
  return data;
}

export async function addAgent(typed: string): Promise<void> {
  const email = readAddress(typed);
  await withDatabase((db) => findOrCreateUser(db, { email, role: 'agent' }, Date.now()));
  console.log(`${email} can sign in at /console (stored in ${placeName(readSettings())}).`);
}

export async function removeAgent(typed: string): Promise<void> {
  const email = readAddress(typed);
  requireDatabase(readSettings());
  const { numDeletedRows } = await withDatabase((db) =>
    db.deleteFrom('users').where('role', '=', 'agent').where('email', '=', email).executeTakeFirst(),
  );
  if (numDeletedRows === 0n) throw new Error(`${email} is not an agent`);
  console.log(`${email} is no longer an agent.`);
}

export async function listAgents(): Promise<void> {
  requireDatabase(readSettings());
  const agents = await withDatabase((db) =>
    db.selectFrom('users').select('email').where('role', '=', 'agent').orderBy('email').execute(),
  );
  for (const { email } of agents) console.log(email);
}
