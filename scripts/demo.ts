import { resolve } from 'node:path';
import { execaNode } from 'execa';
import { AGENT_EMAIL, DEMO_EMAIL, prepareDemoFolder } from './demo/prepare-folder';

const folder = resolve('data-demo');

console.log(`Preparing the demo in ${folder}. Delete that folder to start over from today.`);
await prepareDemoFolder(folder);
console.log(`Sign in as ${DEMO_EMAIL}, or at /console as ${AGENT_EMAIL}.`);

// Only the address is passed on, so that the demo can never reach a real database, bucket or mail server.
const { HOST, PORT, PATH } = process.env;
const { exitCode } = await execaNode('dist/server/main.js', ['serve'], {
  env: { HOST, PORT, PATH, DATA_DIR: folder },
  extendEnv: false,
  nodeOptions: [],
  ipc: false,
  stdio: 'inherit',
  reject: false,
});
process.exitCode = exitCode;
