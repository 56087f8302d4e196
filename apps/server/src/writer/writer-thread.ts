import { parentPort, workerData } from 'node:worker_threads';
import { connectDatabase } from '../database/open-database';
import type { Answer, Order } from './thread-writer';
import { localWriter } from './writer';

const db = await connectDatabase({ dataDir: workerData, databaseUrl: undefined });
const writer = localWriter(db);

parentPort?.on('message', async (order: Order) => {
  if (order === 'close') return db.destroy().then(() => parentPort?.close());
  const answer: Answer = await writer.write(order.name, order.input as never).then(
    (output) => ({ id: order.id, output }),
    ({ name, message, stack, code }) => ({ id: order.id, failure: { name, message, stack, code } }),
  );
  parentPort?.postMessage(answer);
});
parentPort?.postMessage('ready');
