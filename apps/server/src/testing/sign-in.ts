import { randomUUID } from 'node:crypto';
import { type ApiClient, createApiClient } from '@childminder/api';
import type { Role } from '../accounts/tables';
import { readMailedCode } from './outbox';

/** As the app has for uploads: the first one waits for a process to start, which a busy machine does slowly. */
const PATIENCE_MS = 120_000;

export interface TestUser {
  readonly email: string;
  readonly userId: string;
  readonly token: string;
  readonly api: ApiClient;
}

export function newEmail(): string {
  return `${randomUUID()}@example.nl`;
}

/** Signs in as the app does, with the code from the server's outbox. */
export async function signIn(
  { url, dataDir }: { readonly url: string; readonly dataDir: string },
  email = newEmail(),
  role: Role = 'childminder',
): Promise<TestUser> {
  const anonymous = createApiClient({ baseUrl: url });
  const started = await anonymous.POST('/auth/start', { body: { email } });
  if (started.error) throw new Error(`No code was sent: ${started.error.code}`);
  const code = await readMailedCode(dataDir, email);
  const { data, error } = await anonymous.POST('/auth/verify', { body: { email, code, role } });
  if (error) throw new Error(`The code was refused: ${error.code}`);
  return {
    email,
    ...data,
    api: createApiClient({ baseUrl: url, getToken: () => data.token, timeoutMs: PATIENCE_MS }),
  };
}
