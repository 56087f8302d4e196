import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { signIn, type TestUser } from '../../apps/server/src/testing/sign-in';
import type { Account, ServerAddress } from './account';

export function agentCommand({ dataDir }: ServerAddress, ...args: string[]): void {
  execFileSync(process.execPath, ['dist/server/main.js', 'agent', ...args], { env: { DATA_DIR: dataDir } });
}

/** Returns the new agent's address. */
export function addAgent(server: ServerAddress): string {
  const email = `agent-${randomUUID().slice(0, 8)}@example.nl`;
  agentCommand(server, 'add', email);
  return email;
}

/** Answers her thread as a new agent, without the console. */
export async function answer({ server, email }: Account, body: string): Promise<void> {
  const { api }: TestUser = await signIn(server, addAgent(server), 'agent');
  const inbox = await api.GET('/support/threads', { params: { query: { search: email } } });
  const params = { path: { threadId: inbox.data?.threads[0]?.id ?? '' } };
  const { error } = await api.POST('/support/threads/{threadId}/messages', {
    params,
    body: { id: randomUUID(), body },
  });
  if (error) throw new Error(`The reply was refused: ${error.code}`);
}
