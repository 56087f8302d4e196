import { type Command, Option } from 'commander';
import { placeName, typedPath } from '../cli/terminal';
import type { Place } from './installation';
import type { Manifest } from './manifest';

interface Options {
  readonly force?: boolean;
}

async function configuredPlace(): Promise<Place> {
  return (await import('../settings/settings')).readSettings();
}

function contentsOf({ users, files }: Manifest): string {
  return `accounts: ${users}, files: ${files}`;
}

export function addBackupCommands(program: Command): void {
  const force = new Option('--force', 'replace the data that is there');

  program
    .command('backup')
    .description('copy the database and the files; safe while the server runs')
    .argument('<folder>', 'a new or empty folder')
    .action(async (folder: string) => {
      const { backUp } = await import('./back-up');
      const manifest = await backUp(await configuredPlace(), typedPath(folder), new Date());
      console.log(`Backed up to ${folder} (${contentsOf(manifest)})`);
    });

  program
    .command('restore')
    .description('bring a backup back; stop the server first')
    .argument('<folder>', 'made by backup')
    .addOption(force)
    .action(async (folder: string, { force: overwrite = false }: Options) => {
      const { restore } = await import('./restore');
      const place = await configuredPlace();
      const manifest = await restore(typedPath(folder), place, { overwrite });
      console.log(
        `Restored the backup of ${manifest.createdAt} into ${placeName(place)} (${contentsOf(manifest)})`,
      );
    });

  program
    .command('move')
    .description('copy the installation in DATA_DIR to DATABASE_URL and S3_*; stop the server first')
    .addOption(force)
    .action(async ({ force: overwrite = false }: Options) => {
      const { moveToPostgres } = await import('./restore');
      const users = await moveToPostgres(await configuredPlace(), { overwrite });
      console.log(`Moved to PostgreSQL and S3 (accounts: ${users}). DATA_DIR keeps its copy.`);
    });
}
