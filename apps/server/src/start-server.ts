import { buildApp } from './build-app';
import { openDatabase } from './database/open-database';
import { openFileStore } from './files';
import { closeGracefully } from './http/close-gracefully';
import { keepTidy } from './keep-tidy';
import { openMailer } from './mail/open-mailer';
import type { Services } from './services';
import type { Settings } from './settings/settings';

export interface RunningServer {
  readonly url: string;
  readonly services: Services;
  /** Finishes the running requests first. */
  stop(): Promise<void>;
}

interface Surroundings {
  readonly nowMs: () => number;
  readonly print: (line: string) => void;
}

export async function startServer(
  settings: Settings,
  { nowMs, print }: Surroundings,
): Promise<RunningServer> {
  const db = await openDatabase(settings);
  try {
    const files = await openFileStore(settings);
    const services: Services = { settings, db, files, mailer: openMailer(settings, print), nowMs };
    const app = await buildApp(services);
    const url = await app.listen({ host: settings.host, port: settings.port });
    const stopTidying = keepTidy(services, (err) => app.log.error({ err }, 'tidying failed'));
    const stop = async (): Promise<void> => {
      await Promise.all([stopTidying(), closeGracefully(app)]);
      files.close();
      await db.destroy();
    };
    return { url, services, stop };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
