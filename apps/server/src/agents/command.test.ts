import { expect, test } from 'vitest';
import { ask, bodiesOf, reply } from '../chat/testing/talk';
import { signIn } from '../testing';
import { runCommand } from '../testing/server-process';
import { serverForTest } from '../testing/test-scope';

test('an agent is added, listed and removed while the server runs', async () => {
  const server = await serverForTest();
  const agentCommand = (...args: string[]): ReturnType<typeof runCommand> =>
    runCommand(['agent', ...args], server.env);
  const childminder = await server.signIn('els@example.nl');
  await ask(childminder, 'Vraag');
  await expect(signIn(server, 'els@example.nl', 'agent')).rejects.toThrow('not-an-agent');

  await agentCommand('add', ' Els@Example.nl');
  expect((await agentCommand('list')).stdout.trim()).toBe('els@example.nl');
  const agent = await signIn(server, 'els@example.nl', 'agent');
  await reply(agent, childminder.userId, 'Antwoord');

  await agentCommand('remove', 'els@example.nl');
  expect((await agent.api.GET('/support/threads')).error?.code).toBe('signed-out');
  // Her own account under the same address, and the reply, are untouched.
  expect(await bodiesOf(childminder)).toEqual(['Vraag', 'Antwoord']);
});

test.each([
  ['add', 'els', '"els" is not an e-mail address'],
  ['remove', 'els@example.nl', 'els@example.nl is not an agent'],
])('agent %s %s fails with one line', async (action, address, message) => {
  const { exitCode, stderr } = await runCommand(['agent', action, address], (await serverForTest()).env);
  expect([exitCode, stderr.trim()]).toEqual([1, `childminder-admin: ${message}`]);
});
