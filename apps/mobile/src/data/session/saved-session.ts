import * as z from 'zod';
import type { SessionVault } from '@/platform/session-vault.types';

/** Without a token, the server has ended the session and she must sign in again. */
const savedSession = z.object({ userId: z.string(), email: z.string(), token: z.string().optional() });
export type SavedSession = z.infer<typeof savedSession>;

export async function readSession(vault: SessionVault): Promise<SavedSession | undefined> {
  const text = await vault.read();
  try {
    return savedSession.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

export function writeSession(vault: SessionVault, session: SavedSession): Promise<void> {
  return vault.write(JSON.stringify(session));
}
