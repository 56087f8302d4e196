import { forgetExpiredCodes } from './auth/codes';
import { forgetOldSessions } from './auth/sessions';
import { buildApp } from './build-app';
import { openDatabase } from './database/open-database';
import { openFileStore } from './files';
import type { App } from './http/app';
import { closeGracefully } from './http/close-gracefully';
import { openMailer } from './mail/open-mailer';
import { forgetLapsedCounters } from './rate-limits/counters';
import type { Services } from './services';
import type { Settings } from './settings/settings';

const TIDY_INTERVAL_MS = 3_600_000;

export interface RunningServer {
  readonly url: string;
  readonly app: App;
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
    const tidying = setInterval(() => {
      tidy(services).catch((err: unknown) => app.log.error({ err }, 'tidying failed'));
    }, TIDY_INTERVAL_MS);
    const stop = async (): Promise<void> => {
      clearInterval(tidying);
      await closeGracefully(app);
      files.close();
      await db.destroy();
    };
    return { url, app, services, stop };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

async function tidy({ db, nowMs }: Services): Promise<void> {
  await forgetExpiredCodes(db, nowMs());
  await forgetLapsedCounters(db, nowMs());
  await forgetOldSessions(db, nowMs());
}
