import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dayAt } from '@childminder/core/dates';
import { findOrCreateUser } from '../../apps/server/src/accounts/users';
import { readSettings } from '../../apps/server/src/settings/settings';
import { startServer } from '../../apps/server/src/start-server';
import { signIn } from '../../apps/server/src/testing/sign-in';
import { fillAccount } from './fill-account';

export const DEMO_EMAIL = 'demo@example.nl';
export const AGENT_EMAIL = 'support@example.nl';

async function fill(dataDir: string): Promise<void> {
  const settings = readSettings({ DATA_DIR: dataDir, PORT: '0' });
  const { url, services, stop } = await startServer(settings, { nowMs: Date.now, print: () => {} });
  try {
    await findOrCreateUser(services.db, { email: AGENT_EMAIL, role: 'agent' }, Date.now());
    const childminder = await signIn({ url, dataDir }, DEMO_EMAIL);
    const agent = await signIn({ url, dataDir }, AGENT_EMAIL, 'agent');
    await fillAccount({ childminder, agent }, dayAt(Date.now()));
    for (const { api } of [childminder, agent]) await api.POST('/auth/logout');
  } finally {
    await stop();
  }
}

/** Makes the demo's data folder unless it exists. It gets its name last, so a run cut short leaves no half demo. */
export async function prepareDemoFolder(folder: string): Promise<void> {
  if (existsSync(folder)) return;
  const unfinished = `${folder}.unfinished`;
  await rm(unfinished, { recursive: true, force: true });
  await fill(unfinished);
  await rename(unfinished, folder);
}
