import type { Database } from './database/database';
import type { FileStore } from './files/file-store';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings/settings';
import type { Writer } from './writer/writer';

/** Everything outside the process that a route may use. */
export interface Services {
  readonly settings: Settings;
  readonly db: Database;
  readonly writer: Writer;
  readonly files: FileStore;
  readonly mailer: Mailer;
  readonly nowMs: () => number;
}
