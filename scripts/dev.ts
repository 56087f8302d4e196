import { execa } from 'execa';
import { createServer } from 'vite';
import openApi from '../packages/api/openapi.json' with { type: 'json' };
import { expo } from './expo';

// One address, as in production: Vite serves the console and passes the rest to the server or to Metro.

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);
const [serverPort, metroPort] = [port + 1, port + 2];

/** `/chat` is a screen and `/chat/read` a route, so only a whole path tells them apart. */
const apiPaths = Object.keys(openApi.paths).map((path) => path.replace(/\{\w+\}/g, '[^/]+'));

const front = await createServer({
  configFile: false,
  root: 'apps/console',
  base: '/console/',
  logLevel: 'warn',
  plugins: [
    {
      // Hot reload puts styles inline, which the console's content security policy forbids.
      name: 'allow-inline-styles',
      transformIndexHtml: (html) => html.replace("style-src 'self'", "style-src 'unsafe-inline'"),
    },
  ],
  server: {
    host: HOST,
    port,
    strictPort: true,
    proxy: {
      [`^(${apiPaths.join('|')})(\\?|$)`]: { target: `http://${HOST}:${serverPort}` },
      '^/(?!console)': { target: `http://localhost:${metroPort}`, ws: true },
    },
  },
});
await front.listen();

const server = execa('tsx', ['watch', '--clear-screen=false', 'apps/server/src/cli/main.ts', 'serve'], {
  env: { HOST, PORT: String(serverPort) },
  preferLocal: true,
  stdio: ['ignore', 'inherit', 'inherit'],
  reject: false,
});
console.log(`Open the app at http://${HOST}:${port} and the console at http://${HOST}:${port}/console/`);
try {
  await expo(['start', '--localhost', '--port', String(metroPort)]);
} finally {
  server.kill();
  await front.close();
}
