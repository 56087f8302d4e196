// Run at each release. Keeps a backup and a /sync exchange of this version, which all later ones must read.
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { SYNC_PROTOCOL_VERSION } from '@childminder/core/sync';
import { backUp } from '../apps/server/src/backup/back-up';
import { call, newExpense, startTestServer, sync } from '../apps/server/src/testing';
import { newPhoto, upload } from '../apps/server/src/testing/receipt-files';

const { version } = JSON.parse(await readFile('package.json', 'utf8'));
const folder = `apps/server/src/database/fixtures/${version}`;

const server = await startTestServer();
try {
  const anna = { url: server.url, ...(await server.signIn('anna@example.nl')) };
  const receiptId = randomUUID();
  await upload(anna, receiptId, await newPhoto(16));
  await anna.api.POST('/chat/messages', { body: { id: randomUUID(), body: 'Mag ik een box aftrekken?' } });
  const stored = [newExpense({ id: 'kept' }), { ...newExpense({ id: 'gone' }), deleted: true }];
  const { checkpoint } = await sync(anna, { push: stored });
  await backUp(server.services.settings, folder, new Date());

  const push = [newExpense({ id: 'new' }), newExpense({ id: 'gone' }), newExpense({ id: 'bad', date: '' })];
  const request = { protocol: SYNC_PROTOCOL_VERSION, checkpoint: { ...checkpoint, revision: 0 }, push };
  const reply = JSON.parse((await call(`${server.url}/sync`, { token: anna.token, body: request })).text);
  const expected = { email: anna.email, userId: anna.userId, receiptId, request, reply };
  await writeFile(`${folder}/expected.json`, `${JSON.stringify(expected, null, 2)}\n`);
} finally {
  await server.stop();
}
