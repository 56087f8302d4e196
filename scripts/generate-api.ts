// Writes the OpenAPI document and the client's types from the server's routes. With --check, only compares.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../apps/server/src/settings/settings';
import { startServer } from '../apps/server/src/start-server';
import { renderTypes } from '../packages/api/scripts/render-types';

async function describeApi(): Promise<string> {
  const dataDir = await mkdtemp(join(tmpdir(), 'childminder-'));
  const settings = readSettings({ DATA_DIR: dataDir, PORT: '0' });
  const server = await startServer(settings, { nowMs: Date.now, print: console.log });
  try {
    return `${JSON.stringify(server.app.swagger(), null, 2)}\n`;
  } finally {
    await server.stop();
    await rm(dataDir, { recursive: true });
  }
}

const document = await describeApi();
const generated = { 'openapi.json': document, 'src/schema.generated.ts': await renderTypes(document) };

for (const [name, content] of Object.entries(generated)) {
  const file = new URL(`../packages/api/${name}`, import.meta.url);
  if (!process.argv.includes('--check')) await writeFile(file, content);
  else if ((await readFile(file, 'utf8')) !== content) {
    console.error(`packages/api/${name} is out of date: run npm run generate`);
    process.exitCode = 1;
  }
}
