import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The newest mail to an address, as the text of its `.eml` file. */
export async function readLatestMail(dataDir: string, email: string): Promise<string> {
  const folder = join(dataDir, 'outbox');
  const newestFirst = (await readdir(folder))
    .filter((name) => name.endsWith('.eml'))
    .sort()
    .reverse();
  for (const name of newestFirst) {
    const mail = await readFile(join(folder, name), 'utf8');
    if (/^To:\s+(\S+)/m.exec(mail)?.[1] === email.trim().toLowerCase()) return mail;
  }
  throw new Error(`No mail to ${email} in ${folder}`);
}

export async function readMailedCode(dataDir: string, email: string): Promise<string> {
  const code = /^Subject: (\d{6}) /m.exec(await readLatestMail(dataDir, email))?.[1];
  if (!code) throw new Error(`The last mail to ${email} holds no code`);
  return code;
}
