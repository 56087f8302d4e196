import { existsSync, readdirSync, readFileSync } from 'node:fs';

const SOURCE = 'apps/mobile/src';

/** Read from the routes' source, because importing them would load React Native. */
export const appRoutes = [
  `${SOURCE}/shell/screens.tsx`,
  ...readdirSync(`${SOURCE}/features`).map((feature) => `${SOURCE}/features/${feature}/routes.ts`),
]
  .filter(existsSync)
  .flatMap((file) => {
    const source = readFileSync(file, 'utf8');
    const routes = [...source.matchAll(/(\w+): \{\s*path: '(.*?)'/g)].map(([, name, path]) => ({
      name,
      path,
    }));
    if (routes.length !== source.match(/screen: \(\) => (?!ComponentType)/g)?.length)
      throw new Error(`Start each route in ${file} with its path, so that the browser tests find it.`);
    return routes;
  });
