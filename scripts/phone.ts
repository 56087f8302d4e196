import { networkInterfaces } from 'node:os';
import { execaNode } from 'execa';
import { expo } from './expo';

// A phone reaches this computer over the local network, so the server listens there instead of on loopback.
const localAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
const { HOST = localAddress, PORT = '3000' } = process.env;
if (!HOST)
  throw new Error('This computer is on no network that a phone could reach. Set HOST to its address.');

const server = execaNode('dist/server/main.js', ['serve'], {
  env: { HOST, PORT },
  stdio: ['ignore', 'inherit', 'inherit'],
  ipc: false,
  reject: false,
});
try {
  await expo(['start', ...process.argv.slice(2)], {
    EXPO_PUBLIC_SERVER_URL: `http://${HOST}:${PORT}`,
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0',
  });
} finally {
  server.kill();
}
