#!/usr/bin/env node
import { Command } from 'commander';
import { addAgentCommand } from '../agents/command';
import { addBackupCommands } from '../backup/command';
import { addInspectBankCommand } from '../bank/command';
import { addInspectReceiptCommand } from '../receipt-reading/command';
import { addInspectTaxCommand } from '../tax-params/command';
import { describeFailure } from './terminal';

// A command's action imports its code, so that no command waits for another's libraries.

// Her books are for the server's user alone, also in a data or backup folder that others may enter.
process.umask(0o077);

const program = new Command('childminder-admin').description(
  'Bookkeeping and tax planner for Dutch home childminders. Settings come from the environment.',
);

program
  .command('serve')
  .description('serve the API, the web app at / and the support console at /console')
  .action(async () => (await import('./serve')).serve());

addAgentCommand(program);
addBackupCommands(program);

const inspect = program.command('inspect').description('run a file through the code that the app runs');
addInspectTaxCommand(inspect);
addInspectBankCommand(inspect);
addInspectReceiptCommand(inspect);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`childminder-admin: ${describeFailure(error)}`);
  process.exitCode = 1;
}
