import { parseArgs } from 'node:util';
import { groupBy } from '@childminder/core/lists';
import { oneServer, twoInstances } from './servers';
import { type Outcome, simulate } from './simulate';

/** A backup takes as long as its server is large, so a server serves this many seeds at most. */
const SEEDS_PER_SERVER = 20;

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    from: { type: 'string', default: '1' },
    'two-instances': { type: 'boolean', default: false },
  },
});
const [firstSeed, count] = [Number(values.from), Number(values.seeds)];
if (!Number.isInteger(firstSeed) || !Number.isInteger(count) || count < 1) {
  throw new Error('--from and --seeds take whole numbers, and --seeds at least 1.');
}

const batchSize = values['two-instances'] ? count : SEEDS_PER_SERVER;
const outcomes: Outcome[] = [];
const failedSeeds: number[] = [];

for (let done = 0; done < count; done += batchSize) {
  const servers = await (values['two-instances'] ? twoInstances() : oneServer());
  for (let index = done; index < Math.min(count, done + batchSize); index++) {
    const seed = firstSeed + index;
    if (index > 0 && index % 100 === 0) console.error(`${index} of ${count} seeds done…`);
    try {
      outcomes.push(await simulate(servers, seed));
    } catch (error) {
      const { message } = error as Error;
      // Run alone, a seed also prints its steps.
      console.error(count === 1 ? message : message.split('\n')[0]);
      failedSeeds.push(seed);
    }
  }
  await servers.stop();
  if ('kills' in servers) console.log(`An instance was killed ${servers.kills} times.`);
}

const questions = groupBy(
  outcomes.flatMap(({ openQuestions }) => openQuestions),
  (type) => type,
);
console.log(`Left open: ${[...questions].map(([type, { length }]) => `${length} ${type}`).join(', ')}.`);
console.log(`Runs with a restore: ${outcomes.filter(({ wasRestored }) => wasRestored).length}.`);
console.log(`${outcomes.length} seeds passed, ${failedSeeds.length} failed`);
process.exitCode = failedSeeds.length > 0 ? 1 : 0;
