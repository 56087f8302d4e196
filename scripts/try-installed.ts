// Given a folder in which the package is installed, checks that it serves both apps and does a user's work.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { call, newExpense, signIn, spawnServer, sync } from '../apps/server/src/testing';
import { upload } from '../apps/server/src/testing/receipt-files';
import { anImage, aPdf } from '../apps/server/src/uploads/testing/files';

const folder = String(process.argv[2]);
const modules = join(folder, 'node_modules');

for (const unwanted of ['expo', 'react', 'typescript', 'childminder-admin/apps']) {
  assert(!existsSync(join(modules, unwanted)), `${unwanted} must not be installed`);
}

const licences = readFileSync(join(modules, 'childminder-admin/dist/licences/third-party.txt'), 'utf8');
for (const bundled of ['fastify', 'react', 'rxdb'])
  assert.match(licences, new RegExp(`^${bundled} \\d`, 'm'));

const command = [join(modules, '.bin', 'childminder-admin')];
const server = await spawnServer({ DATA_DIR: join(folder, 'data') }, { command });
try {
  for (const path of ['/', '/console']) {
    const script = /<script[^>]* src="([^"]+)"/.exec((await call(server.url + path)).text)?.[1];
    assert(script, `${path} has no script`);
    assert.match((await call(server.url + script)).headers.get('content-type') ?? '', /javascript/);
  }

  const anna = { url: server.url, ...(await signIn(server)) };
  assert.equal((await sync(anna, { push: [newExpense()] })).accepted.length, 1);

  // Reading a PDF and a picture loads every library that is not in the bundle.
  const files = [await aPdf([['Bakkerij Jansen', 'Totaal 12,50']]), await anImage().jpeg().toBuffer()];
  const totals = [];
  for (const bytes of files) {
    const receiptId = randomUUID();
    assert.equal((await upload(anna, receiptId, bytes)).status, 200);
    const { data } = await anna.api.GET('/uploads/{receiptId}/reading', { params: { path: { receiptId } } });
    totals.push(data?.totalCents);
  }
  assert.deepEqual(totals, [1250, null]);
  console.log('The installed package serves the app, the console and the API.');
} finally {
  await server.kill('SIGTERM');
}
