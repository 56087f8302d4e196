import type { Command } from 'commander';
import { printJson, readInputFile } from '../cli/terminal';

export function addInspectReceiptCommand(inspect: Command): void {
  inspect
    .command('receipt')
    .description('read the date, total and shop of a receipt')
    .argument('<file>', 'a photo or a PDF')
    .action(async (file: string) => {
      const { dayAt } = await import('@childminder/core/dates');
      const { fileProblemText } = await import('@childminder/core/receipts');
      const { MAX_RECEIPT_BYTES } = await import('@childminder/core/records');
      const { openSandbox } = await import('./sandbox');

      const input = { bytes: await readInputFile(file, MAX_RECEIPT_BYTES), today: dayAt(Date.now()) };
      const sandbox = openSandbox();
      const read = await sandbox.inTurn((run) => run('read', input)).finally(sandbox.close);
      if (!read.ok) throw new Error(`${file}: ${fileProblemText.en[read.problem]}`);
      printJson(read.value);
    });
}
