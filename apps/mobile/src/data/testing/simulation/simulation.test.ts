import { expect, onTestFinished, test } from 'vitest';
import { oneServer } from './servers';
import { simulate } from './simulate';

test('three devices agree with each other and the model amid faults', { timeout: 180_000 }, async () => {
  const servers = await oneServer();
  onTestFinished(() => servers.stop());
  const questions: string[] = [];
  for (let seed = 1; seed <= 12; seed++) questions.push(...(await simulate(servers, seed)).openQuestions);
  expect(questions).toEqual(expect.arrayContaining(['both-changed', 'changed-and-deleted', 'overlap']));
});
