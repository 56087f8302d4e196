import { readSettings } from '../settings/settings';
import { startServer } from '../start-server';

export async function serve(): Promise<void> {
  const stopRequested = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  const settings = readSettings();
  const server = await startServer(settings, { nowMs: Date.now, print: console.log, mayStartThread: true });
  console.log(`Childminder Admin is running at ${server.url}`);
  if (!settings.smtpUrl)
    console.log('SMTP_URL is not set, so sign-in codes appear here and in the outbox folder.');
  await stopRequested;
  await server.stop();
}
