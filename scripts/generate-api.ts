// Writes the OpenAPI document and the client's types from the server's routes. With --check, only compares.
import { readFile, writeFile } from 'node:fs/promises';
import { call, startTestServer } from '../apps/server/src/testing';
import { renderTypes } from '../packages/api/scripts/render-types';

const server = await startTestServer();
const { text } = await call(`${server.url}/openapi.json`).finally(server.stop);
const document = `${JSON.stringify(JSON.parse(text), null, 2)}\n`;
const generated = { 'openapi.json': document, 'src/schema.generated.ts': await renderTypes(document) };

for (const [name, content] of Object.entries(generated)) {
  const file = new URL(`../packages/api/${name}`, import.meta.url);
  if (!process.argv.includes('--check')) await writeFile(file, content);
  else if ((await readFile(file, 'utf8')) !== content) {
    console.error(`packages/api/${name} is out of date: run npm run generate`);
    process.exitCode = 1;
  }
}
