import { markSeen } from '../auth/sessions';
import type { Database } from '../database/database';
import { groupCommits } from '../database/group-commit';
import { pushRecords } from '../sync/push';

/** The writes that syncing makes. They take and give plain data, so that they can run on another thread. */
const WRITES = { markSeen, pushRecords };

export type WriteName = keyof typeof WRITES;
type WriteInput<Name extends WriteName> = Parameters<(typeof WRITES)[Name]>[1];
type WriteOutput<Name extends WriteName> = Awaited<ReturnType<(typeof WRITES)[Name]>>;

export interface Writer {
  /** Runs it in a transaction, and resolves once that is durable. */
  write<Name extends WriteName>(name: Name, input: WriteInput<Name>): Promise<WriteOutput<Name>>;
  close(): Promise<void>;
}

/** Writes on this thread. Closing it leaves `db` open. */
export function localWriter(db: Database): Writer {
  const transact = groupCommits(db);
  const writes: {
    [Name in WriteName]: (db: Database, input: WriteInput<Name>) => Promise<WriteOutput<Name>>;
  } = WRITES;
  return {
    write: (name, input) => transact((transaction) => writes[name](transaction, input)),
    close: async () => {},
  };
}
