// npm runs `prepare` after each install in a checkout, and also when it makes a package from a git URL.
// Only the second needs a build, and only then was npm started somewhere else.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const startedIn = realpathSync(process.env.INIT_CWD ?? '.') + sep;

if (!startedIn.startsWith(realpathSync('.') + sep)) {
  process.exitCode = spawnSync('tsx scripts/build.ts', { shell: true, stdio: 'inherit' }).status ?? 1;
}
