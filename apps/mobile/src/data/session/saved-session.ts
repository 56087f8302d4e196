import type { SessionVault } from '@/platform/session-vault.types';

/** Without a token, the server has ended the session and she must sign in again. */
export interface SavedSession {
  readonly userId: string;
  readonly email: string;
  readonly token?: string;
}

export async function readSession(vault: SessionVault): Promise<SavedSession | undefined> {
  const text = await vault.read();
  try {
    const saved: SavedSession = JSON.parse(text ?? '');
    return typeof saved.userId === 'string' && typeof saved.email === 'string' ? saved : undefined;
  } catch {
    return undefined;
  }
}

export function writeSession(vault: SessionVault, session: SavedSession): Promise<void> {
  return vault.write(JSON.stringify(session));
}
