import { execa } from 'execa';

/** Runs Expo's command line in the app's folder, without it calling home. */
export async function expo(args: readonly string[], env: Record<string, string> = {}): Promise<void> {
  await execa('expo', args, {
    cwd: 'apps/mobile',
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  });
}
