import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';

interface Library {
  readonly name: string;
  readonly version: string;
  readonly license?: string;
  readonly homepage?: string;
  readonly path: string;
}

const TARGET = 'dist/licences';
const HEADING =
  'The server, the web app and the console hold code of these libraries. Some only help to build them.';
/** What the workspaces need in production, and the Workbox modules inside the service worker. */
const BUNDLED = ':is(.prod, #workbox-precaching, #workbox-routing):not(#childminder-admin, .workspace)';

async function noticeOf({ name, version, license, homepage, path }: Library): Promise<string> {
  const files = (await readdir(path, { withFileTypes: true })).filter(
    (file) => file.isFile() && /^(licen[cs]e|copying|notice)/i.test(file.name),
  );
  const texts = await Promise.all(files.map((file) => readFile(join(path, file.name), 'utf8')));
  return [`${name} ${version} (${license})`, homepage, ...texts].filter(Boolean).join('\n\n');
}

/** Bundling drops the licence files, which nearly every licence wants passed on with the code. */
export async function buildLicences(): Promise<void> {
  const libraries: Library[] = JSON.parse((await execa('npm', ['query', BUNDLED])).stdout);
  const notices = new Set<string>();
  for (const library of libraries) notices.add(await noticeOf(library));
  await mkdir(TARGET, { recursive: true });
  await writeFile(
    join(TARGET, 'third-party.txt'),
    [HEADING, ...[...notices].sort()].join(`\n\n${'='.repeat(80)}\n`),
  );
}
