import { Worker } from 'node:worker_threads';
import { type TaskMessage, tasks } from './tasks';

// Node's own limits count the JavaScript heap alone, not pictures or WebAssembly. The guard has a thread of its
// own, so that it also acts while the main thread is stuck.
const GUARD = `
  const { limitBytes, serverPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > limitBytes || process.ppid !== serverPid) process.kill(process.pid, 'SIGKILL');
  }, 50);`;

new Worker(GUARD, {
  eval: true,
  execArgv: [],
  workerData: { limitBytes: Number(process.argv[2]), serverPid: process.ppid },
});

process.on('disconnect', () => process.exit());
process.on('message', async ({ name, input }: TaskMessage) => {
  process.send?.(await tasks[name](input as never).catch((error: unknown) => new Error(String(error))));
});
