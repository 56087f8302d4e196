import type { Command } from 'commander';

export function addAgentCommand(program: Command): void {
  const agent = program.command('agent').description('manage who may answer chat in the support console');
  agent
    .command('add')
    .description('let an address sign in at /console')
    .argument('<email>')
    .action(async (email: string) => (await import('./actions')).addAgent(email));
  agent
    .command('remove')
    .description('take that away and end their sessions; their replies stay')
    .argument('<email>')
    .action(async (email: string) => (await import('./actions')).removeAgent(email));
  agent
    .command('list')
    .description('print the addresses, one a line')
    .action(async () => (await import('./actions')).listAgents());
}
