import { buildApp } from './build-app';
import { openDatabase } from './database/open-database';
import { openFileStore } from './files';
import { closeGracefully } from './http/close-gracefully';
import { keepTidy } from './keep-tidy';
import { openMailer } from './mail/open-mailer';
import type { Services } from './services';
import type { Settings } from './settings/settings';
import { threadWriter } from './writer/thread-writer';
import { localWriter, type Writer } from './writer/writer';

export interface RunningServer {
  readonly url: string;
  readonly services: Services;
  /** Finishes the running requests first. */
  stop(): Promise<void>;
}

interface Surroundings {
  readonly nowMs: () => number;
  readonly print: (line: string) => void;
  /** For SQLite. A server that shares its process with a test or a script spares itself the thread's start. */
  readonly mayStartThread?: boolean;
}

export async function startServer(
  settings: Settings,
  { nowMs, print, mayStartThread }: Surroundings,
): Promise<RunningServer> {
  const db = await openDatabase(settings);
  let writer: Writer = localWriter(db);
  const closeDatabase = (): Promise<void> => writer.close().then(() => db.destroy());
  try {
    if (mayStartThread && !settings.databaseUrl) writer = await threadWriter(settings.dataDir);
    const files = await openFileStore(settings);
    const services: Services = { settings, db, writer, files, mailer: openMailer(settings, print), nowMs };
    const app = await buildApp(services);
    const url = await app.listen({ host: settings.host, port: settings.port });
    const stopTidying = keepTidy(services, (err) => app.log.error({ err }, 'tidying failed'));
    const stop = async (): Promise<void> => {
      await Promise.all([stopTidying(), closeGracefully(app)]);
      files.close();
      await closeDatabase();
    };
    return { url, services, stop };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
